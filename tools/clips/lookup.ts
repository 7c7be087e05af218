/** Returns `items[index]`, and throws if there is no such item. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  return item;
}

/** Returns `map.get(key)`, and throws if there is no such entry. */
export function getEntry<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`no entry for key "${String(key)}"`);
  return value;
}
