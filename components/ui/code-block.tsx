import { useState } from "react";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

// Lines longer than a terminal is wide are log messages or commands, not columns.
const TERMINAL_WIDTH = 80;

/** Scrolls sideways by default, since wrapping would break the columns of real output. */
export function CodeBlock({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const [isWrapped, setIsWrapped] = useState(false);
  const listing = (
    <Text variant="listing" tone="terminal-foreground" className="p-3">
      {code}
    </Text>
  );
  return (
    <View className="overflow-hidden rounded-xl bg-terminal">
      {isWrapped ? (
        listing
      ) : (
        <ScrollView horizontal persistentScrollbar indicatorStyle="white" tabIndex={0}>
          {listing}
        </ScrollView>
      )}
      {code.split("\n").some((line) => line.length > TERMINAL_WIDTH) && (
        <Touchable
          onPress={() => setIsWrapped(!isWrapped)}
          className="flex-row items-center gap-1.5 px-3"
        >
          <Icon
            name={isWrapped ? "swap-horizontal" : "return-down-back"}
            tone="terminal-prompt"
          />
          <Text variant="label" tone="terminal-prompt" className="shrink">
            {t(isWrapped ? "session.scrollLines" : "session.wrapLines")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
