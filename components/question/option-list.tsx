import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { useHardwareKeys } from "@/hooks/use-hardware-keys";
import { useLanguage } from "@/hooks/use-language";
import { getOptionNotes, getOptions } from "@/lib/catalog/localize";
import { decodeOptionOrder, toggleOption } from "@/lib/study/choice-answer";
import type { ChoiceQuestion } from "@/types/content";
import { OptionRow } from "./option-row";

interface OptionListProps {
  question: ChoiceQuestion;
  /** Empty for the order as written. */
  optionOrder: string;
  selection: number[];
  /** Without it the list is read-only and reveals the keys and notes. */
  onChange?(selection: number[]): void;
  /** Reports where, within the list, the last option that was picked or is a key ends. */
  onLastMarkLayout?(bottom: number): void;
}

export function OptionList({
  question,
  optionOrder,
  selection,
  onChange,
  onLastMarkLayout,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = getOptions(question, language);
  const notes = getOptionNotes(question, language);
  const optionIndexes = optionOrder
    ? decodeOptionOrder(optionOrder)
    : [...options.keys()];
  const keyCount = question.correctIdx.length;

  const lastMarkedIndex = optionIndexes.findLast(
    (index) => selection.includes(index) || question.correctIdx.includes(index),
  );

  function pickOption(optionIndex: number | undefined): void {
    if (optionIndex !== undefined)
      onChange?.(toggleOption(selection, optionIndex, keyCount));
  }

  useHardwareKeys({ onDigit: (digit) => pickOption(optionIndexes[digit - 1]) });

  return (
    <View
      role={keyCount > 1 ? "group" : "radiogroup"}
      aria-label={t("session.options")}
      className="gap-2.5"
    >
      {optionIndexes.map((optionIndex, displayIndex) => (
        <OptionRow
          key={optionIndex}
          displayNumber={displayIndex + 1}
          text={options[optionIndex]}
          isMultiple={keyCount > 1}
          isSelected={selection.includes(optionIndex)}
          review={
            onChange
              ? undefined
              : {
                  isKey: question.correctIdx.includes(optionIndex),
                  note: notes[optionIndex],
                }
          }
          onPress={() => pickOption(optionIndex)}
          onLayout={({ nativeEvent: { layout } }) => {
            if (optionIndex === lastMarkedIndex)
              onLastMarkLayout?.(layout.y + layout.height);
          }}
        />
      ))}
    </View>
  );
}
