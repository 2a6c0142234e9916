import type { ReactElement } from "react";
import { Text as NativeText, ScrollView, View } from "react-native";

import { splitBlocks, splitInlineCode } from "@/lib/catalog/markup";
import { Text } from "./text";
import type { TextProps } from "./text";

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
            {span.text}
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

/** Long lines scroll sideways, since wrapping would break the columns of real output. */
function CodeBlock({ code }: { code: string }): ReactElement {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      indicatorStyle="white"
      tabIndex={0}
      className="grow-0 rounded-xl bg-terminal"
      contentContainerClassName="p-3"
    >
      <Text variant="listing" tone="terminal-foreground">
        {code}
      </Text>
    </ScrollView>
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
