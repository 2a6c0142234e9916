/** A selection always holds original option indexes, never displayed positions. */

export function encodeSelection(selection: readonly number[]): string {
  return [...selection].sort((a, b) => a - b).join(",");
}

export function decodeSelection(given: string): number[] {
  return given === "" ? [] : given.split(",").map(Number);
}

export function decodeOptionOrder(optionOrder: string): number[] {
  return [...optionOrder].map(Number);
}

export function toggleOption(
  selection: readonly number[],
  optionIndex: number,
  keyCount: number,
): number[] {
  if (keyCount === 1) return [optionIndex];
  return selection.includes(optionIndex)
    ? selection.filter((index) => index !== optionIndex)
    : [...selection, optionIndex];
}
