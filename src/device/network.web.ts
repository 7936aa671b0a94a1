export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const stop = new AbortController();
  addEventListener('online', report, { signal: stop.signal });
  addEventListener('offline', report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
