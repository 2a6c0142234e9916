import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { AdSlot } from "@/lib/services/ad-slot";

/** Collapsed until the banner has loaded. */
export function AdBanner({ adSlot }: { adSlot: AdSlot }): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View
      aria-hidden={!isLoaded}
      className={`overflow-hidden border-border ${isLoaded ? "border-t" : "h-0"}`}
    >
      <adSlot.Banner
        onLoaded={() => setIsLoaded(true)}
        onFailed={() => setIsLoaded(false)}
      />
    </View>
  );
}
