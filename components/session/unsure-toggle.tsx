import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";

interface UnsureToggleProps {
  isUnsure: boolean;
  onChange(isUnsure: boolean): void;
}

export function UnsureToggle({ isUnsure, onChange }: UnsureToggleProps): ReactElement {
  const { t } = useTranslation();
  const isGuarding = useDoubleTapGuard(true);
  const tone = isUnsure ? "warning" : "muted-foreground";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isUnsure}
      accessibilityHint={t("session.unsureHint")}
      disabled={isGuarding}
      onPress={() => onChange(!isUnsure)}
      className={`flex-row items-center gap-1 rounded-xl px-2 ${isUnsure ? "bg-warning-tint" : ""}`}
    >
      <Icon name={isUnsure ? "checkbox" : "square-outline"} tone={tone} />
      <Text variant="label" tone={tone}>
        {t("session.unsure")}
      </Text>
    </Touchable>
  );
}
