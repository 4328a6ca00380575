/** Returns a copy of `set` with `value` added, or removed if it was there. */
export function toggleSetMember<Value>(set: ReadonlySet<Value>, value: Value): Set<Value> {
  const result = new Set(set);
  if (!result.delete(value)) result.add(value);
  return result;
}
