export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const stop = new AbortController();
  addEventListener('online', report, { signal: stop.signal });
  addEventListener('offline', report, { signal: stop.signal });
  report();
  return () => stop.abort();
}

/** A browser's events also arrive while the page is hidden. */
export function recheckNetwork(): void {}
