import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";

const CLAUSES = [
  "collection",
  "storage",
  "backup",
  "purchases",
  "deletion",
  "contact",
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("privacy.title")} />
      <ScreenBody>
        {CLAUSES.map((clause) => (
          <Section key={clause} title={t(`privacy.${clause}.title`)}>
            <Text variant="option">{t(`privacy.${clause}.body`)}</Text>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
