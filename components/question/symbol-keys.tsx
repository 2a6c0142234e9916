import type { PropsWithChildren, ReactElement, RefObject } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TerminalFieldHandle } from "./terminal-field";

// What phone keyboards bury, the commonest first.
const SYMBOLS = [...`-/.|><*~$"'=:_&;\\+%!^,{}[]()@#?\``];

interface SymbolKeysProps {
  fieldRef: RefObject<TerminalFieldHandle | null>;
}

function KeyRow({ fieldRef }: SymbolKeysProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t("drill.symbols")}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-ml-4"
      contentContainerClassName="gap-1 pl-4"
    >
      {SYMBOLS.map((symbol) => (
        <Touchable
          key={symbol}
          aria-label={t("drill.insert", { symbol })}
          tabIndex={-1}
          onPress={() => fieldRef.current?.insertText(symbol)}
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

/** The row above the keyboard. Its children stay pinned at the trailing end. */
export function SymbolKeys({
  fieldRef,
  children,
}: PropsWithChildren<SymbolKeysProps>): ReactElement {
  return (
    <View className="flex-row gap-2">
      <KeyRow fieldRef={fieldRef} />
      {children}
    </View>
  );
}
