import type { PropsWithChildren, ReactNode } from "react";

/** On a phone the navigator's `freezeOnBlur` does this. */
export function FreezeWhenHidden({ children }: PropsWithChildren): ReactNode {
  return children;
}
