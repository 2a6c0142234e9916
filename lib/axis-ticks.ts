const MAX_INTERVAL_COUNT = 3;
const MIN_AXIS_VALUE = 4;

/** Round, whole-number ticks from zero to at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const top = Math.max(MIN_AXIS_VALUE, maxValue);
  const minStep = top / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  return Array.from({ length: Math.ceil(top / step) + 1 }, (_, index) => index * step);
}
