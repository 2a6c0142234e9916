import type { ReactElement } from "react";
import { Stack } from "expo-router";

export const unstable_settings = { anchor: "index" };

export default function LessonsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
