import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon";
import { ExpandChevron } from "@/components/ui/list";
import { InlineText } from "@/components/ui/rich-text";
import { Caption } from "@/components/ui/text";
import type { TintTone } from "@/components/ui/tint";
import { Touchable } from "@/components/ui/touchable";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { getPrompt } from "@/lib/catalog/localize";
import { splitBlocks } from "@/lib/catalog/markup";
import { decodeSelection } from "@/lib/study/choice-answer";
import { selectLibrary } from "@/store/slices/librarySlice";
import { Explanation } from "./explanation";
import { OptionList } from "./option-list";
import { QuestionPrompt } from "./question-prompt";
import { TypedReview } from "./typed-review";

interface ReviewRowProps {
  questionId: string;
  icon: IconName;
  tone: TintTone;
  caption: string;
  optionOrder?: string;
  given?: string;
  isExpanded: boolean;
  onToggle(questionId: string): void;
  children?: ReactNode;
}

/** A question in a list, which expands to its answer and explanation. */
export function ReviewRow({
  questionId,
  icon,
  tone,
  caption,
  optionOrder = "",
  given = "",
  isExpanded,
  onToggle,
  children,
}: ReviewRowProps): ReactElement {
  const language = useLanguage();
  const question = useAppSelector(selectLibrary).getQuestion(questionId);
  const [firstBlock] = splitBlocks(getPrompt(question, language));
  return (
    <View className="rounded-2xl border border-border bg-card">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onToggle(questionId)}
        className="flex-row items-center gap-3 p-3"
      >
        <IconTile name={icon} tone={tone} />
        <View className="flex-1 gap-1">
          <Caption>{caption}</Caption>
          {!isExpanded && <InlineText numberOfLines={2} text={firstBlock.text} />}
          {children}
        </View>
        <ExpandChevron isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 px-3 pb-3">
          <QuestionPrompt question={question} />
          {question.kind === "choice" ? (
            <OptionList
              question={question}
              optionOrder={optionOrder}
              selection={decodeSelection(given)}
            />
          ) : (
            <TypedReview question={question} given={given} />
          )}
          <Explanation question={question} />
        </View>
      )}
    </View>
  );
}
