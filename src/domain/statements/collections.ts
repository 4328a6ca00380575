/** Returns the share of `values` that pass `test`, or 0 for no values. */
export function getShare<Value>(values: readonly Value[], test: (value: Value, index: number) => boolean): number {
  return values.length === 0 ? 0 : values.filter(test).length / values.length;
}

/** Returns the upper middle value, which is always one of `values`, or 0 for no values. */
export function getMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the first value with the highest score. */
export function findMaximum<Value>(values: readonly Value[], getScore: (value: Value) => number): Value | undefined {
  let best: { value: Value; score: number } | undefined;
  for (const value of values) {
    const score = getScore(value);
    if (!best || score > best.score) best = { value, score };
  }
  return best?.value;
}
