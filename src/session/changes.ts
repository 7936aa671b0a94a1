interface Changes {
  /** Gives the way to stop. */
  subscribe: (listener: () => void) => () => void;
  announce: () => void;
}

/** Tells listeners that some state outside React has changed. */
export function trackChanges(): Changes {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    announce() {
      for (const listener of listeners) listener();
    },
  };
}
