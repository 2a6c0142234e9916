import { useRef } from "react";
import type { RefObject } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const SCROLL_MARGIN = 16;

interface OptionLayout {
  viewportHeight: number;
  listTop: number;
  markBottom: number;
}

/** Feedback adds a note to each option, which can push the mistake off a small screen. */
export function useMistakeScroll(
  hasMistake: boolean,
): [
  scrollRef: RefObject<ScrollView | null>,
  recordLayout: (changes: Partial<OptionLayout>) => void,
] {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const layoutRef = useRef<OptionLayout>({
    viewportHeight: Infinity,
    listTop: 0,
    markBottom: 0,
  });

  function recordLayout(changes: Partial<OptionLayout>): void {
    layoutRef.current = { ...layoutRef.current, ...changes };
    const { viewportHeight, listTop, markBottom } = layoutRef.current;
    const hiddenHeight = listTop + markBottom + SCROLL_MARGIN - viewportHeight;
    if (hasMistake && hiddenHeight > 0)
      scrollRef.current?.scrollTo({ y: hiddenHeight, animated: !isMotionReduced });
  }

  return [scrollRef, recordLayout];
}
