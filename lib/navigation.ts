import { router } from "expo-router";
import type { Href } from "expo-router";

import { parseScopeEntry } from "@/lib/catalog/catalog";
import type { ScopeEntry } from "@/types/progress";

export function navigateHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

/** A screen opened by a link has nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}

export function openPremium(): void {
  router.navigate("/premium");
}

export function openNote(subtopicId: string): void {
  router.navigate({ pathname: "/note/[subtopicId]", params: { subtopicId } });
}

export function openScope(entry: ScopeEntry): void {
  const { kind, id } = parseScopeEntry(entry);
  router.navigate({ pathname: `/lessons/${kind}/[id]`, params: { id } });
}

export function getResultHref(sessionId: string): Href {
  return { pathname: "/result/[sessionId]", params: { sessionId } };
}
