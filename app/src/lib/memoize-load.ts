/** Makes every call with the same `key` share one load. A load that fails is not remembered. */
export function memoizeLoad<Key extends object, Rest extends unknown[], Value>(
  load: (key: Key, ...rest: Rest) => Promise<Value>,
): typeof load {
  const loads = new WeakMap<Key, Promise<Value>>();
  return (key, ...rest) => {
    const loading = loads.get(key) ?? load(key, ...rest);
    loads.set(key, loading);
    loading.catch(() => loads.delete(key));
    return loading;
  };
}
