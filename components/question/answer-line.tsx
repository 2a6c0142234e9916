import type { PropsWithChildren, ReactElement } from "react";
import { Text as NativeText, View } from "react-native";

import { Caption, Text } from "@/components/ui/text";
import type { DiffSegment } from "@/lib/study/answer-diff";

// Underlined as well as coloured. A strike-through would hide the hyphens.
const DIFFERENCE_CLASSES = {
  removed: "bg-destructive-tint text-destructive underline",
  added: "bg-primary-tint text-primary underline",
};

export function AnswerGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <Caption>{label}</Caption>
      {children}
    </View>
  );
}

interface DiffLineProps {
  segments: DiffSegment[];
  difference: keyof typeof DIFFERENCE_CLASSES;
}

export function DiffLine({ segments, difference }: DiffLineProps): ReactElement {
  return (
    <Text variant="code">
      {segments.map(({ text, isDifferent }, index) =>
        isDifferent ? (
          <NativeText key={index} className={DIFFERENCE_CLASSES[difference]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
