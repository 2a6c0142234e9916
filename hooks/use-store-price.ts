import { useEffect, useState } from "react";

import { useAppSelector } from "./redux";
import { useServices } from "./use-services";

/** Undefined while loading and null when the store is unreachable. */
export function useStorePrice(): string | null | undefined {
  const { billing } = useServices();
  const outcome = useAppSelector((state) => state.premium.outcome);
  const [price, setPrice] = useState<string | null>();

  // Asks again after each Buy or Restore, since the store may have come back.
  useEffect(() => {
    void billing
      .getPrice()
      .then((fetched) => setPrice((known) => fetched ?? known ?? null));
  }, [billing, outcome]);

  return price;
}
