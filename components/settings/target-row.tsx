import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { formatDay } from "@/lib/i18n/format";

export function TargetRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { targetExamId, targetDay } = useAppSelector((state) => state.settings);
  const parts = [
    targetExamId ? t("scope.exam", { id: targetExamId }) : t("target.none"),
    targetDay && formatDay(targetDay, language, "full"),
  ];
  return (
    <ListRow
      icon="calendar"
      title={t("target.title")}
      caption={parts.filter(Boolean).join(" · ")}
      onPress={() => router.navigate("/target")}
    />
  );
}
