/**
 * Caches `compute(object)` for as long as `object`, which must be immutable, is reachable.
 * Applied to lead pages, it limits the work after a change to the one page that changed.
 */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) {
      cache.set(object, compute(object));
    }
    return cache.get(object);
  };
}
