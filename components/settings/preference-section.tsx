import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip-group";
import type { IconName } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { updateSettings } from "@/store/slices/settingsSlice";
import type { Settings } from "@/types/settings";

const LANGUAGES: Settings["language"][] = ["system", "en", "ja"];
const THEMES: Settings["theme"][] = ["system", "light", "dark"];

function ChoiceRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} title={title} />
      <View className="-mt-1 px-4 pb-3.5">{children}</View>
    </View>
  );
}

export function PreferenceSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <Section title={t("settings.display")}>
      <ListGroup>
        <ChoiceRow icon="language" title={t("settings.language")}>
          <ChipGroup
            label={t("settings.language")}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`settings.choice.${value}`),
            }))}
            selected={settings.language}
            onSelect={(language) => dispatch(updateSettings({ language }))}
          />
        </ChoiceRow>
        <ChoiceRow icon="contrast" title={t("settings.theme")}>
          <ChipGroup
            label={t("settings.theme")}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.choice.${value}`),
            }))}
            selected={settings.theme}
            onSelect={(theme) => dispatch(updateSettings({ theme }))}
          />
        </ChoiceRow>
      </ListGroup>
    </Section>
  );
}
