import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BillingNotice } from "@/components/premium/billing-notice";
import { PlanCard } from "@/components/premium/plan-card";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { navigateBack } from "@/lib/navigation";
import { runBillingOperation } from "@/store/slices/premiumSlice";

export default function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const runningOperation = useAppSelector((state) => state.premium.runningOperation);
  return (
    <Screen>
      <StackHeader title={t("premium.title")}>
        {isPremium && <Pill icon="checkmark-circle" label={t("premium.active")} />}
      </StackHeader>
      <ScreenBody>
        <PlanCard />
      </ScreenBody>
      <ScreenFooter>
        <BillingNotice />
        {isPremium ? (
          <Button label={t("common.done")} guardsDoubleTap onPress={navigateBack} />
        ) : (
          (["buy", "restore"] as const).map((operation) => (
            <Button
              key={operation}
              variant={operation === "buy" ? "primary" : "secondary"}
              label={t(`premium.${operation}`)}
              isBusy={runningOperation === operation}
              isDisabled={runningOperation !== null}
              onPress={() => dispatch(runBillingOperation(operation))}
            />
          ))
        )}
      </ScreenFooter>
    </Screen>
  );
}
