import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { LockedScreen, NotFoundScreen } from "@/components/app/fault-screens";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list";
import { RichText } from "@/components/ui/rich-text";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { UnbrokenCode } from "@/components/ui/unbroken-code";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { isExamLocked } from "@/lib/catalog/catalog";
import { getTitle } from "@/lib/catalog/localize";
import { selectLibrary } from "@/store/slices/librarySlice";

export function NoteView({ subtopicId }: { subtopicId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const path = useAppSelector((state) => state.catalog.pathsBySubtopicId.get(subtopicId));
  const note = useAppSelector(selectLibrary).findNote(subtopicId);
  if (!path || !note) return <NotFoundScreen />;
  if (isExamLocked(path.exam, isPremium)) return <LockedScreen />;

  return (
    <Screen>
      <StackHeader title={t("note.titleFor", { id: subtopicId })} />
      <ScreenBody>
        <Text variant="title">{getTitle(path.subtopic, language)}</Text>
        <Section title={t("note.ideas")}>
          <Card>
            {note.ideas.map((idea) => (
              <RichText key={idea.en} variant="option" text={idea[language]} />
            ))}
          </Card>
        </Section>
        <Section title={t("note.table")}>
          <ListGroup>
            {note.table.map((row, index) => (
              <View key={index} className="gap-0.5 px-4 py-3">
                <Text variant="code" tone="primary">
                  <UnbrokenCode code={row.code} />
                </Text>
                <RichText text={row[language]} />
              </View>
            ))}
          </ListGroup>
        </Section>
        <Section title={t("note.traps")}>
          <Card>
            {note.traps.map((trap) => (
              <View key={trap.en} className="flex-row gap-2.5">
                <Icon name="warning" size={20} tone="warning" />
                <View className="flex-1">
                  <RichText variant="option" text={trap[language]} />
                </View>
              </View>
            ))}
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
