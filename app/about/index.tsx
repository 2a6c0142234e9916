import type { ReactElement } from "react";
import { Image, View } from "react-native";
import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Caption, Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const contentVersion = useAppSelector((state) => state.catalog.contentVersion);
  return (
    <Screen>
      <StackHeader title={t("about.title")} />
      <ScreenBody>
        <View className="items-center gap-2">
          <Image
            aria-hidden
            source={require("@/assets/images/icon.png")}
            style={{ width: 72, height: 72, borderRadius: 16 }}
          />
          <Text variant="title">{t("common.appName")}</Text>
          <Text tone="muted-foreground" className="text-center">
            {t("about.tagline")}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            icon="phone-portrait"
            title={t("about.appVersion")}
            trailing={<Text>{Constants.expoConfig?.version}</Text>}
          />
          <ListRow
            icon="library"
            title={t("about.contentVersion")}
            trailing={<Text>{contentVersion}</Text>}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            title={t("privacy.title")}
            onPress={() => router.navigate("/about/privacy")}
          />
          <ListRow
            icon="code-slash"
            title={t("about.licenses")}
            onPress={() => router.navigate("/about/licenses")}
          />
        </ListGroup>
        <Caption>{t("about.contentNotice")}</Caption>
        <Caption>{t("about.trademarkNotice")}</Caption>
      </ScreenBody>
    </Screen>
  );
}
