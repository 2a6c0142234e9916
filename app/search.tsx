import { useDeferredValue, useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { LibraryGate } from "@/components/app/library-gate";
import { SearchResults } from "@/components/search/search-results";
import { KeyboardScreen } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/text-field";

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <KeyboardScreen>
      <StackHeader title={t("search.title")} />
      <View className="px-4 pb-4">
        <SearchField
          autoFocus
          label={t("search.field")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <LibraryGate>
        <SearchResults query={deferredQuery} />
      </LibraryGate>
    </KeyboardScreen>
  );
}
