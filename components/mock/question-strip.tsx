import { memo, useEffect, useRef } from "react";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

const CELL_PITCH = 50;
const CELLS_BEFORE_CURRENT = 3;

export interface StripEntry {
  position: number;
  isAnswered: boolean;
  isFlagged: boolean;
}

interface StripCellProps extends StripEntry {
  questionNumber: number;
  isCurrent: boolean;
  onSelect(position: number): void;
}

const StripCell = memo(function StripCell({
  position,
  questionNumber,
  isAnswered,
  isFlagged,
  isCurrent,
  onSelect,
}: StripCellProps): ReactElement {
  const { t } = useTranslation();
  const states = [
    t(isAnswered ? "mock.answered" : "mock.unanswered"),
    isFlagged && t("mock.flagged"),
  ].filter(Boolean);
  const fillClasses = isAnswered
    ? "border-primary bg-primary-tint"
    : "border-dashed border-outline";
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={t("mock.cell", { questionNumber, states: states.join(", ") })}
      onPress={() => onSelect(position)}
      className={`w-11 items-center justify-center rounded-xl border ${isCurrent ? "border-primary bg-primary" : fillClasses}`}
    >
      <Text
        variant="label"
        tone={isCurrent ? "primary-foreground" : "foreground"}
        maxFontSizeMultiplier={1.5}
      >
        {questionNumber}
      </Text>
      {isFlagged && (
        <View className="absolute -right-1 -top-1 rounded-full bg-warning-tint p-0.5">
          <Icon name="flag" size={13} tone="warning" />
        </View>
      )}
    </Touchable>
  );
});

interface QuestionStripProps {
  entries: StripEntry[];
  currentIndex: number;
  onSelect(position: number): void;
}

export function QuestionStrip({
  entries,
  currentIndex,
  onSelect,
}: QuestionStripProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const offset = Math.max(0, currentIndex - CELLS_BEFORE_CURRENT) * CELL_PITCH;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      // On a phone the first scroll has no effect until the content has been measured.
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: offset, animated: false })
      }
      className="shrink-0 grow-0"
    >
      <View
        role="tablist"
        aria-label={t("result.questions")}
        className="flex-row gap-1.5 px-4 py-1.5"
      >
        {entries.map((entry, index) => (
          <StripCell
            key={entry.position}
            {...entry}
            questionNumber={index + 1}
            isCurrent={index === currentIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}
