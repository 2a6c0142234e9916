import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTranslation } from "react-i18next";

import { BillingNotice } from "@/components/premium/billing-notice";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { usePalette } from "@/hooks/use-palette";
import { openPremium } from "@/lib/navigation";
import { runBillingOperation } from "@/store/slices/premiumSlice";

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const isBusy = useAppSelector((state) => state.premium.runningOperation !== null);
  return (
    <Section title={t("premium.title")}>
      <BillingNotice />
      <ListGroup>
        <ListRow
          icon="star"
          title={t("premium.status")}
          caption={t(isPremium ? "premium.active" : "premium.free")}
          onPress={openPremium}
        />
        <ListRow
          icon="refresh"
          title={t("premium.restore")}
          disabled={isBusy}
          trailing={
            isBusy ? (
              <ActivityIndicator
                color={palette.primary}
                aria-label={t("common.loading")}
              />
            ) : undefined
          }
          onPress={() => dispatch(runBillingOperation("restore"))}
        />
      </ListGroup>
    </Section>
  );
}
