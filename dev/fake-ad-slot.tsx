import { useEffect } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Caption } from "@/components/ui/text";
import { useLanguage } from "@/hooks/use-language";
import type { AdBannerProps, AdSlot } from "@/lib/services/ad-slot";
import { useDevState } from "./dev-state";

const LABELS = { en: "Advertisement", ja: "広告" };

function FakeBanner({ onLoaded, onFailed }: AdBannerProps): ReactElement | null {
  const language = useLanguage();
  const isLoaded = useDevState().adOutcome === "loaded";

  useEffect(() => {
    if (isLoaded) onLoaded();
    else onFailed();
  }, [isLoaded, onLoaded, onFailed]);

  if (!isLoaded) return null;
  return (
    <View className="min-h-12 items-center justify-center bg-muted">
      <Caption>{LABELS[language]}</Caption>
    </View>
  );
}

export const fakeAdSlot: AdSlot = { Banner: FakeBanner };
