import type { PropsWithChildren, ReactNode } from "react";
import { useIsFocused } from "@react-navigation/native";
import { Freeze } from "react-freeze";

/** A hidden tab redraws only when it is next shown. Browsers ignore `freezeOnBlur`. */
export function FreezeWhenHidden({ children }: PropsWithChildren): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
