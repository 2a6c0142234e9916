import type { ReactElement } from "react";
import { reloadAppAsync } from "expo";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { StateView } from "@/components/ui/state-view";
import type { StateViewProps } from "@/components/ui/state-view";
import { navigateHome, openPremium } from "@/lib/navigation";
import type { StoreOpenFailure } from "@/lib/services/progress-store";

interface FaultScreenProps extends Pick<StateViewProps, "icon" | "tone" | "actions"> {
  fault: StoreOpenFailure | "content" | "not-found" | "render" | "locked";
}

function FaultScreen({ fault, ...props }: FaultScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        headingLevel={1}
        title={t(`fault.${fault}.title`)}
        message={t(`fault.${fault}.message`)}
        {...props}
      />
    </Screen>
  );
}

export function LoadFailureScreen({
  failure,
}: {
  failure: StoreOpenFailure | "content";
}): ReactElement {
  const { t } = useTranslation();
  const isOpenElsewhere = failure === "open-elsewhere";
  return (
    <FaultScreen
      fault={failure}
      icon={isOpenElsewhere ? "browsers-outline" : "alert-circle-outline"}
      tone={isOpenElsewhere ? "warning" : "destructive"}
      actions={[{ label: t("common.retry"), onPress: () => void reloadAppAsync() }]}
    />
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FaultScreen
      fault="not-found"
      icon="compass-outline"
      actions={[{ label: t("common.goHome"), onPress: navigateHome }]}
    />
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  function handleGoHome(): void {
    navigateHome();
    resetErrorBoundary();
  }

  return (
    <FaultScreen
      fault="render"
      icon="alert-circle-outline"
      tone="destructive"
      actions={[{ label: t("common.goHome"), onPress: handleGoHome }]}
    />
  );
}

export function LockedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FaultScreen
      fault="locked"
      icon="lock-closed-outline"
      actions={[
        { label: t("premium.see"), onPress: openPremium },
        { label: t("common.goHome"), variant: "plain", onPress: navigateHome },
      ]}
    />
  );
}
