import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import type { TintTone } from "@/components/ui/tint";
import type { ColorToken } from "@/constants/palette";
import type { RecallLevel } from "@/lib/study/recall-speed";

export const LEVEL_STYLES: Record<
  RecallLevel,
  { color: ColorToken; tone: TintTone; icon?: IconName }
> = {
  learning: { color: "destructive", tone: "destructive" },
  new: { color: "border", tone: "muted-foreground" },
  recalled: { color: "primary-soft", tone: "primary" },
  instant: { color: "primary", tone: "primary", icon: "flash" },
};

export function LevelPill({ level }: { level: RecallLevel }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = LEVEL_STYLES[level];
  return <Pill label={t(`level.${level}`)} tone={tone} icon={icon} />;
}
