import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { LockedScreen, NotFoundScreen } from "@/components/app/fault-screens";
import { PracticeOptionChips } from "@/components/practice/practice-option-chips";
import { ResumeCard } from "@/components/practice/resume-card";
import { ScopeProgress } from "@/components/practice/scope-progress";
import { StartFooter } from "@/components/practice/start-footer";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { findScopePath, isExamLocked } from "@/lib/catalog/catalog";
import { getTitle } from "@/lib/catalog/localize";
import { formatScope } from "@/lib/i18n/format";
import type { ScopeKind } from "@/types/progress";

interface ScopeViewProps {
  kind: ScopeKind;
  id: string;
  children: ReactNode;
}

/** One level of the syllabus. Start covers everything under it. */
export function ScopeView({ kind, id, children }: ScopeViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useAppSelector((state) => state.catalog);
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const entry = `${kind}:${id}` as const;
  const path = findScopePath(catalog, entry);
  if (!path) return <NotFoundScreen />;
  if (isExamLocked(path.exam, isPremium)) return <LockedScreen />;

  return (
    <Screen>
      <StackHeader title={formatScope(t, entry)} />
      <ScreenBody>
        <View className="gap-1">
          <Text variant="row">{getTitle(path[kind], language)}</Text>
          <ScopeProgress entry={entry} kind="choice" />
        </View>
        <ResumeCard mode="lesson" />
        <PracticeOptionChips mode="lesson" />
        {children}
      </ScreenBody>
      <StartFooter mode="lesson" scope={[entry]} />
    </Screen>
  );
}
