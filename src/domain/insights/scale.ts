const STEP_MULTIPLIERS = [1, 2, 2.5, 5];
const MAX_TICK_COUNT = 3;

/** Returns up to three evenly spaced round amounts, the last of which is at least `highestMinor`. */
export function listScaleTicks(highestMinor: number): number[] {
  // A step below 10 could be a fraction of a minor unit.
  const minStep = Math.max(10, highestMinor / MAX_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(highestMinor / step)) }, (_, index) => (index + 1) * step);
}
