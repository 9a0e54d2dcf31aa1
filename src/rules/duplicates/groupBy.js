/** A Map from each key that `keysOf` gives to the values that have it, in their order. */
export function groupBy(values, keysOf) {
  const groups = new Map();
  for (const value of values) {
    for (const key of keysOf(value)) {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [value]);
      } else if (group.at(-1) !== value) {
        group.push(value);
      }
    }
  }
  return groups;
}
