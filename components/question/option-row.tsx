import type { ReactElement } from "react";
import { View } from "react-native";
import type { LayoutChangeEvent } from "react-native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { InlineText } from "@/components/ui/rich-text";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

const STYLES = {
  idle: { row: "border-border bg-card", marker: "bg-primary-tint", icon: null },
  selected: {
    row: "border-primary bg-primary-tint",
    marker: "bg-primary",
    icon: "checkmark",
  },
  wrong: {
    row: "border-destructive bg-destructive-tint",
    marker: "bg-destructive",
    icon: "close",
  },
} as const;

interface OptionRowProps {
  /** From 1, as on a hardware keyboard. */
  displayNumber: number;
  text: string;
  isMultiple: boolean;
  isSelected: boolean;
  /** Present once the answer is revealed. */
  review?: { isKey: boolean; note: string };
  onPress(): void;
  onLayout(event: LayoutChangeEvent): void;
}

function getStyleName({ isSelected, review }: OptionRowProps): keyof typeof STYLES {
  if (review?.isKey) return "selected";
  if (!isSelected) return "idle";
  return review ? "wrong" : "selected";
}

export function OptionRow(props: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { displayNumber, text, isMultiple, isSelected, review, onPress, onLayout } =
    props;
  const style = STYLES[getStyleName(props)];
  const reviewLabels = [
    review?.isKey && t("session.rightAnswer"),
    review && isSelected && t("session.yourAnswer"),
  ].filter(Boolean);
  return (
    <Touchable
      role={isMultiple ? "checkbox" : "radio"}
      aria-checked={isSelected}
      disabled={review !== undefined}
      onPress={onPress}
      onLayout={onLayout}
      className={`flex-row gap-3 rounded-2xl border px-3.5 py-3 ${style.row}`}
    >
      <View
        aria-hidden
        className={`h-8 w-8 items-center justify-center ${isMultiple ? "rounded-lg" : "rounded-full"} ${style.marker}`}
      >
        {style.icon ? (
          <Icon name={style.icon} tone="primary-foreground" />
        ) : (
          <Text variant="label" tone="primary" maxFontSizeMultiplier={1.5}>
            {displayNumber}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-1 pt-1">
        <InlineText variant="option" text={text} />
        {review && <InlineText tone="muted-foreground" text={review.note} />}
        {reviewLabels.length > 0 && (
          <Text variant="label" tone={review?.isKey ? "primary" : "destructive"}>
            {reviewLabels.join(" · ")}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
