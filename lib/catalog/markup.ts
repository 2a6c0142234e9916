/** Content text has two marks, inline code and fenced blocks. All else is literal. */

export interface TextSegment {
  text: string;
  isCode: boolean;
}

const FENCED_BLOCK_PATTERN = /(?:^|\n)```\w*\n([\s\S]*?)\n```(?=\n|$)/;
const INLINE_CODE_PATTERN = /(``.+?``|`[^`\n]+`)/;

/** `String.split` puts what the pattern captured at the odd indexes. */
function splitSegments(text: string, pattern: RegExp): TextSegment[] {
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isCode: index % 2 === 1 }))
    .filter((segment) => segment.text !== "");
}

export function splitBlocks(text: string): TextSegment[] {
  return splitSegments(text, FENCED_BLOCK_PATTERN).map((block) =>
    block.isCode ? block : { ...block, text: block.text.trim() },
  );
}

export function splitInlineCode(text: string): TextSegment[] {
  return splitSegments(text, INLINE_CODE_PATTERN).map((span) => {
    if (!span.isCode) return span;
    const code = span.text.startsWith("``")
      ? span.text.slice(2, -2).trim()
      : span.text.slice(1, -1);
    return { ...span, text: code };
  });
}

export function stripMarkup(text: string): string {
  return splitBlocks(text)
    .map((block) => (block.isCode ? [block] : splitInlineCode(block.text)))
    .map((segments) => segments.map((segment) => segment.text).join(""))
    .join("\n");
}
