import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScopeProgress } from "@/components/practice/scope-progress";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { Caption } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useLanguage } from "@/hooks/use-language";
import { isExamLocked } from "@/lib/catalog/catalog";
import { getTitle } from "@/lib/catalog/localize";
import { groupBy } from "@/lib/group-by";
import { openPremium, openScope } from "@/lib/navigation";
import type { Exam } from "@/types/content";

function ExamRow({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLocked = useAppSelector((state) =>
    isExamLocked(exam, state.settings.isPremium),
  );
  const edition = t("lessons.edition", { code: exam.code, version: exam.version });
  return (
    <ListRow
      icon={isLocked ? "lock-closed" : "school"}
      tone={isLocked ? "muted-foreground" : "primary"}
      title={t("scope.exam", { id: exam.id })}
      caption={getTitle(exam, language)}
      onPress={isLocked ? openPremium : () => openScope(`exam:${exam.id}`)}
    >
      <Caption>{isLocked ? `${edition} · ${t("premium.title")}` : edition}</Caption>
      <ScopeProgress entry={`exam:${exam.id}`} kind="choice" />
    </ListRow>
  );
}

export function ExamList(): ReactElement[] {
  const exams = useAppSelector((state) => state.catalog.exams);
  return [...groupBy(exams, ({ level }) => level)].map(([level, levelExams]) => (
    <Section key={level} title={level}>
      <ListGroup>
        {levelExams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} />
        ))}
      </ListGroup>
    </Section>
  ));
}
