import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScopeProgress } from "@/components/practice/scope-progress";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { useLanguage } from "@/hooks/use-language";
import { getTitle } from "@/lib/catalog/localize";
import { formatScope } from "@/lib/i18n/format";
import { openScope } from "@/lib/navigation";
import type { Subtopic, Topic } from "@/types/content";

interface ScopeChildrenProps {
  kind: "topic" | "subtopic";
  rows: (Topic | Subtopic)[];
}

export function ScopeChildren({ kind, rows }: ScopeChildrenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t(`lessons.${kind}s`)}>
      <ListGroup>
        {rows.map((row) => {
          const entry = `${kind}:${row.id}` as const;
          return (
            <ListRow
              key={row.id}
              title={getTitle(row, language)}
              caption={`${formatScope(t, entry)} · ${t("lessons.weight", { weight: row.weight })}`}
              onPress={() => openScope(entry)}
            >
              <ScopeProgress entry={entry} kind="choice" />
            </ListRow>
          );
        })}
      </ListGroup>
    </Section>
  );
}
