/** Spellings of a set of getopt-style options. */

interface OptionSpelling {
  name: string;
  value?: string;
}

export function getPermutations<T>(values: T[]): T[][] {
  if (values.length <= 1) return [values];
  return values.flatMap((value, index) =>
    getPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
  );
}

export function getCartesianProduct<T>(sets: T[][]): T[][] {
  return sets.reduce<T[][]>(
    (rows, set) => rows.flatMap((row) => set.map((value) => [...row, value])),
    [[]],
  );
}

/** Parses `-n,--lines=5` into one spelling per name. */
function parseOption(definition: string): OptionSpelling[] {
  const [, names, value] = /^([^=]+)(?:=(.*))?$/.exec(definition) ?? [];
  if (!/^--?[^\s,]+(,--?[^\s,]+)*$/.test(names ?? "")) {
    throw new Error(
      `option "${definition}" must look like -n,--lines or -n,--lines=VALUE`,
    );
  }
  return names.split(",").map((name) => ({ name, value }));
}

function isShortOption({ name }: OptionSpelling): boolean {
  return name.length === 2;
}

function spellOption(option: OptionSpelling): string[] {
  const { name, value } = option;
  if (value === undefined) return [name];
  if (name.startsWith("--")) return [`${name}=${value}`, `${name} ${value}`];
  const canAttachValue = isShortOption(option) && value !== '""' && value !== "''";
  return canAttachValue ? [`${name} ${value}`, `${name}${value}`] : [`${name} ${value}`];
}

/** A short option that takes a value ends its cluster, so `-fc` never comes from `-cf`. */
function canCluster(previous: OptionSpelling, next: OptionSpelling): boolean {
  return isShortOption(previous) && previous.value === undefined && isShortOption(next);
}

function spellSequence(options: OptionSpelling[], includeRareForms: boolean): string[] {
  const joinChoices = options.map((option, index) =>
    index > 0 && canCluster(options[index - 1], option) ? [true, false] : [false],
  );
  const joinPlans = includeRareForms
    ? getCartesianProduct(joinChoices)
    : [joinChoices.map(([first]) => first), joinChoices.map(() => false)];
  return joinPlans.flatMap((joins) =>
    getCartesianProduct(options.map(spellOption)).map((words) =>
      words
        .map((word, index) => (joins[index] ? word.slice(1) : ` ${word}`))
        .join("")
        .trim(),
    ),
  );
}

/** Keeps the spellings of one style, or all of them when the option has none of that style. */
function preferStyle(spellings: OptionSpelling[], short: boolean): OptionSpelling[] {
  const matching = spellings.filter((spelling) => isShortOption(spelling) === short);
  return matching.length > 0 ? matching : spellings;
}

/**
 * `definitions` holds the alternative definitions of each option. Rare forms mix short and
 * long names, or cluster only some of the short options.
 */
export function spellOptions(
  definitions: string[][],
  includeRareForms: boolean,
): string[] {
  const options = definitions.map((alternatives) => alternatives.flatMap(parseOption));
  const selections = includeRareForms
    ? getCartesianProduct(options)
    : [true, false].flatMap((short) =>
        getCartesianProduct(options.map((spellings) => preferStyle(spellings, short))),
      );
  return selections
    .flatMap((selection) => getPermutations(selection))
    .flatMap((sequence) => spellSequence(sequence, includeRareForms));
}
