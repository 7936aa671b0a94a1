import { SERVICE_WORKER_PATH } from '@/constants/app';
import { RELEASE_CHECK_MS } from '@/constants/timing';

let isOutdated = false;

function lookForRelease(): void {
  navigator.serviceWorker?.ready
    .then((registration) => registration.update())
    .catch(() => undefined);
}

/** Installs the service worker, and moves to a new release once nothing typed can be lost. */
export function watchReleases(isAtRest: () => boolean): () => void {
  // There is none on plain http, and in some private windows.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers) return () => undefined;
  const stop = new AbortController();
  const { signal } = stop;

  let { controller } = workers;
  const onNewWorker = (): void => {
    isOutdated ||= controller !== null;
    ({ controller } = workers);
  };
  workers.addEventListener('controllerchange', onNewWorker, { signal });
  // An installed app may stay open for weeks, and a browser looks only when a page loads.
  document.addEventListener('visibilitychange', () => document.hidden || lookForRelease(), {
    signal,
  });
  const timer = setInterval(() => isOutdated && isAtRest() && location.reload(), RELEASE_CHECK_MS);
  workers.register(SERVICE_WORKER_PATH).catch(() => undefined);

  // On a first visit her language loads before there is a worker to see it.
  const loads = new PerformanceObserver((list) => {
    const scripts = list
      .getEntries()
      .map(({ name }) => name)
      .filter((url) => url.endsWith('.js'));
    if (scripts.length > 0) void workers.ready.then(({ active }) => active?.postMessage(scripts));
  });
  loads.observe({ type: 'resource', buffered: true });

  return () => {
    stop.abort();
    clearInterval(timer);
    loads.disconnect();
  };
}

/** For when a part of the app does not load: the server may no longer have this release's. */
export function reloadIfOutdated(): void {
  if (isOutdated) location.reload();
  else lookForRelease();
}
