import { useEffect, useState } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/use-services";
import type { AppServices } from "@/lib/services/app-services";
import { createAppStore } from "@/store";
import { loadProgress } from "@/store/slices/progressSlice";

/** Where an entry point hands the app its services. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.dispatch(loadProgress());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
