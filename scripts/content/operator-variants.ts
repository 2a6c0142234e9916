/** Spellings of a command line that differ only in the spaces around shell operators. */

type Spacing = "original" | "both" | "before" | "none";

// Quoted text, escapes and `(( ))` or `[[ ]]` expressions match first and stay as they are.
const TOKEN_PATTERN =
  /'[^']*'|"(?:\\.|[^"\\])*"|\\.|\(\(.*?\)\)|\[\[.*?\]\]|[<>]\(|;;| ?((?<!\S)\d[<>]&[\d-]|[<>]&[\d-]|&>>?|>&|>\||(?<!\S)\d>>?|>>?|<{1,3}|\|[|&]?|&&?|;) ?/g;

function respaceOperators(command: string, control: Spacing, redirect: Spacing): string {
  return command.replace(
    TOKEN_PATTERN,
    (match, operator: string | undefined, offset: number) => {
      if (operator === undefined) return match;
      const isRedirect = /[<>]/.test(operator);
      const spacing = isRedirect ? redirect : control;
      if (spacing === "original" || /&[\d-]$/.test(operator)) return match;
      if (spacing === "both") return ` ${operator} `;
      // In `ls 2>f` and `seq 3 >f` the space decides whether the digit is a file descriptor.
      const needsSpaceBefore =
        isRedirect &&
        (/^\d/.test(operator) || /(^| )\d+$/.test(command.slice(0, offset)));
      return spacing === "before" || needsSpaceBefore ? ` ${operator}` : operator;
    },
  );
}

const COMMON_SPACINGS: [control: Spacing, redirect: Spacing][] = [
  ["original", "original"],
  ["original", "both"],
  ["original", "before"],
  ["none", "none"],
];
const RARE_SPACINGS: typeof COMMON_SPACINGS = [
  ["both", "both"],
  ["before", "both"],
  ["before", "before"],
  ["none", "both"],
  ["none", "before"],
];

export function spellOperators(command: string, includeRareForms: boolean): string[] {
  const spacings = includeRareForms
    ? [...COMMON_SPACINGS, ...RARE_SPACINGS]
    : COMMON_SPACINGS;
  return spacings.map(([control, redirect]) =>
    respaceOperators(command, control, redirect),
  );
}
