import type { ReactNode } from "react";

/** Text in a browser can be copied, so this twin adds no invisible characters. */
export function UnbrokenCode({ code }: { code: string }): ReactNode {
  return code.split(/(\s+)/).map((word, index) =>
    /[-/]/.test(word) ? (
      <span key={index} className="inline-block max-w-full">
        {word}
      </span>
    ) : (
      word
    ),
  );
}
