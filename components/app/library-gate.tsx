import type { PropsWithChildren, ReactNode } from "react";

import { LoadingView } from "@/components/ui/state-view";
import { useAppSelector } from "@/hooks/redux";
import { LoadFailureScreen } from "./fault-screens";

/** Renders its children once the question text has loaded. */
export function LibraryGate({ children }: PropsWithChildren): ReactNode {
  const status = useAppSelector((state) => state.library.status);
  if (status === "loading") return <LoadingView />;
  if (status === "failed") return <LoadFailureScreen failure="content" />;
  return children;
}
