import { memo, useEffect, useRef, useState } from "react";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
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
      className={`mr-1.5 w-11 items-center justify-center rounded-xl border ${isCurrent ? "border-primary bg-primary" : fillClasses}`}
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
  const listRef = useRef<FlatList<StripEntry>>(null);
  const isMotionReduced = useReducedMotion();
  const firstVisibleIndex = Math.max(0, currentIndex - CELLS_BEFORE_CURRENT);
  const [initialIndex] = useState(firstVisibleIndex);

  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: firstVisibleIndex * CELL_PITCH,
      animated: !isMotionReduced,
    });
  }, [firstVisibleIndex, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      aria-label={t("result.questions")}
      data={entries}
      keyExtractor={({ position }) => String(position)}
      getItemLayout={(_, index) => ({
        index,
        length: CELL_PITCH,
        offset: index * CELL_PITCH,
      })}
      initialScrollIndex={initialIndex}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="px-4 py-1.5"
      renderItem={({ item, index }) => (
        <StripCell
          {...item}
          questionNumber={index + 1}
          isCurrent={index === currentIndex}
          onSelect={onSelect}
        />
      )}
    />
  );
}
