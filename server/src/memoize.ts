/** Keeps every result, so the keys must be few. */
export function memoize<Key, Result>(make: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return key => {
    if (!results.has(key)) results.set(key, make(key));
    return results.get(key) as Result;
  };
}
