import type { ComponentType } from "react";

export interface AdBannerProps {
  onLoaded(): void;
  onFailed(): void;
}

/** The banner on Home. Its slot stays collapsed until the banner reports that it loaded. */
export interface AdSlot {
  Banner: ComponentType<AdBannerProps>;
}
