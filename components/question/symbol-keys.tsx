import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

// What phone keyboards bury, the commonest first.
const SYMBOLS = [...`-/.|><*~$"'=:_&;\\+%!^,{}[]()@#?\``];

export function SymbolKeys({
  onInsert,
}: {
  onInsert(symbol: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t("drill.symbols")}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1 px-4"
    >
      {SYMBOLS.map((symbol) => (
        <Touchable
          key={symbol}
          aria-label={t("drill.insert", { symbol })}
          tabIndex={-1}
          onPress={() => onInsert(symbol)}
          className="items-center justify-center rounded-xl bg-muted"
        >
          <Text variant="code" maxFontSizeMultiplier={1.5}>
            {symbol}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
