import type { ReactNode } from "react";

const WORD_JOINER = "\u2060";

/** Keeps a line from breaking inside a word: `--` and `level=1` would read as two. */
export function UnbrokenCode({ code }: { code: string }): ReactNode {
  return code.replace(/[-/](?=\S)/g, `$&${WORD_JOINER}`);
}
