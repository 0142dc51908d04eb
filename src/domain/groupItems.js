/** Returns a Map from each `getKey(item)` to its items, in order. Hermes has no Map.groupBy. */
export function groupItems(items, getKey) {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return groups;
}
