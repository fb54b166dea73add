/** @type {typeof import('./connectivity').watchConnectivity} */
export function watchConnectivity(onChange) {
  const watching = new AbortController();
  addEventListener('online', () => onChange(true), { signal: watching.signal });
  addEventListener('offline', () => onChange(false), { signal: watching.signal });
  return () => watching.abort();
}
