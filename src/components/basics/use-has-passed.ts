import { useEffect, useState } from 'react';

/** Whether this long has passed since the component appeared, or since `restartOn` changed. */
export function useHasPassed(ms: number, restartOn?: unknown): boolean {
  const [passed, setPassed] = useState<{ for: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setPassed({ for: restartOn }), ms);
    return () => clearTimeout(timer);
  }, [ms, restartOn]);
  return passed !== undefined && passed.for === restartOn;
}
