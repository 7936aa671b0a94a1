// A phone's app is whole from the start, and its store updates it.

export function watchReleases(_isAtRest: () => boolean): () => void {
  return () => undefined;
}

export function reloadIfOutdated(): void {}
