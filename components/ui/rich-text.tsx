import type { ReactElement } from "react";
import { Text as NativeText, View } from "react-native";

import { splitBlocks, splitInlineCode } from "@/lib/catalog/markup";
import { CodeBlock } from "./code-block";
import { Text } from "./text";
import type { TextProps } from "./text";
import { UnbrokenCode } from "./unbroken-code";

type RichTextProps = Omit<TextProps, "children"> & { text: string };

/** One paragraph with its inline code in monospace. */
export function InlineText({ text, ...props }: RichTextProps): ReactElement {
  const spans = splitInlineCode(text);
  // A tint sets code apart from prose; text that is all code needs none.
  const codeClasses = spans.length > 1 ? "bg-code-tint font-mono" : "font-mono";
  return (
    <Text {...props}>
      {spans.map((span, index) =>
        span.isCode ? (
          <NativeText key={index} className={codeClasses}>
            <UnbrokenCode code={span.text} />
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

export function RichText({ text, ...props }: RichTextProps): ReactElement {
  return (
    <View className="gap-3">
      {splitBlocks(text).map((block, index) =>
        block.isCode ? (
          <CodeBlock key={index} code={block.text} />
        ) : (
          <InlineText key={index} text={block.text} {...props} />
        ),
      )}
    </View>
  );
}
