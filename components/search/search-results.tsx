import { useEffect } from "react";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";
import { StateView } from "@/components/ui/state-view";
import { MAX_SEARCH_LENGTH } from "@/constants/limits";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { useStudyContext } from "@/hooks/use-study-context";
import { useToggledIds } from "@/hooks/use-toggled-ids";
import { searchContent } from "@/lib/catalog/search";
import type { SearchResult } from "@/lib/catalog/search";
import { listFilterMatches } from "@/lib/study/question-selection";
import { selectLibrary } from "@/store/slices/librarySlice";
import { SearchResultRow } from "./search-result-row";

// Long enough for the screen to open before the index is built, and shorter than typing a word.
const INDEX_DELAY_MS = 150;

/** Lists the bookmarks while the query is empty. */
export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const library = useAppSelector(selectLibrary);
  const context = useStudyContext();
  const [expandedIds, toggleExpanded] = useToggledIds();

  useEffect(() => {
    const timer = setTimeout(() => library.getSearchIndex(language), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [library, language]);

  if (query.length > MAX_SEARCH_LENGTH) {
    return (
      <StateView
        icon="search"
        tone="warning"
        title={t("search.tooLong", { limit: MAX_SEARCH_LENGTH })}
      />
    );
  }

  const hasQuery = query.trim() !== "";
  const results: SearchResult[] = hasQuery
    ? searchContent(library.getSearchIndex(language), query, context.isPremium)
    : listFilterMatches(context, "bookmarked").map(({ id, path }) => ({
        questionId: id,
        path,
      }));

  if (results.length === 0) {
    const state = hasQuery ? "noResults" : "start";
    return (
      <StateView
        icon="search"
        title={t(`search.${state}`)}
        message={t(`search.${state}Hint`)}
      />
    );
  }
  return (
    <FlatList
      // A new query starts again from the top of its results.
      key={query}
      data={results}
      keyExtractor={({ questionId, path }) => questionId ?? path.subtopic.id}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-2 px-4 pb-10"
      ListHeaderComponent={
        <Section
          title={
            hasQuery
              ? t("search.resultCount", { count: results.length })
              : t("filter.bookmarked")
          }
        />
      }
      renderItem={({ item }) => (
        <SearchResultRow
          result={item}
          isExpanded={expandedIds.includes(item.questionId ?? "")}
          onToggle={toggleExpanded}
        />
      )}
    />
  );
}
