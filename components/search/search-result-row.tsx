import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReviewRow } from "@/components/question/review-row";
import { ListGroup, ListRow } from "@/components/ui/list";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { getTitle } from "@/lib/catalog/localize";
import type { SearchResult } from "@/lib/catalog/search";
import { openNote } from "@/lib/navigation";
import { selectLibrary } from "@/store/slices/librarySlice";

interface SearchResultRowProps {
  result: SearchResult;
  isExpanded: boolean;
  onToggle(questionId: string): void;
}

export function SearchResultRow({
  result: { questionId, path },
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const library = useAppSelector(selectLibrary);
  const { exam, subtopic } = path;

  if (questionId === undefined) {
    return (
      <ListGroup>
        <ListRow
          icon="reader"
          title={t("note.titleFor", { id: subtopic.id })}
          caption={getTitle(subtopic, language)}
          onPress={() => openNote(subtopic.id)}
        />
      </ListGroup>
    );
  }

  const { kind } = library.getQuestion(questionId);
  return (
    <ReviewRow
      questionId={questionId}
      icon={kind === "choice" ? "list" : "terminal"}
      tone="muted-foreground"
      caption={`${t("scope.exam", { id: exam.id })} · ${subtopic.id} · ${t(`kind.${kind}`)}`}
      {...rowProps}
    />
  );
}
