/** Returns the values that occur more than once. */
export function findDuplicates(values: readonly string[]): Set<string> {
  const seenValues = new Set<string>();
  const duplicates = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) duplicates.add(value);
    seenValues.add(value);
  }
  return duplicates;
}
