type Memory<Key, Value> = Pick<Map<Key, Value>, 'has' | 'get'> & { set(key: Key, value: Value): unknown };

/** Nothing is ever forgotten, so the keys must be few. */
export function memoize<Key, Value>(compute: (key: Key) => Value, known: Memory<Key, Value> = new Map()) {
  return (key: Key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

/** Remembers for as long as the object lives, so the object must never change. */
export const oncePer = <Key extends object, Value>(compute: (key: Key) => Value) =>
  memoize(compute, new WeakMap<Key, Value>());
