import { BACK_OFFICE_CACHE } from '../contract/back-office-storage';
import { openTapped, showPush } from './push';

// Keeps the web app's own files, so that it opens with no connection. It stores only files that
// the build lists, and so never an API answer or a staff page.

declare const self: ServiceWorkerGlobalScope;

/** Filled in by the build. */
declare const RELEASE: {
  name: string;
  /** Needed to start. */
  shell: string[];
  /** Languages and rare screens, which are kept once she has used them. */
  parts: string[];
};

const FILES = new Set([...RELEASE.shell, ...RELEASE.parts]);

/** The same for a part in every release. */
function withoutHash(path: string): string {
  return path.replace(/-\w+\.js$/, '');
}

async function install(): Promise<void> {
  const used = new Set<string>();
  for (const name of await caches.keys()) {
    for (const { url } of await (await caches.open(name)).keys())
      used.add(withoutHash(new URL(url).pathname));
  }
  // Her language comes along, or the next start offline would be in English.
  const wanted = [...RELEASE.shell, ...RELEASE.parts.filter((path) => used.has(withoutHash(path)))];
  // All or nothing, so a connection that breaks leaves the release before in place.
  await (await caches.open(RELEASE.name)).addAll(wanted);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  const inUse = [RELEASE.name, BACK_OFFICE_CACHE];
  for (const name of await caches.keys()) if (!inUse.includes(name)) await caches.delete(name);
  await self.clients.claim();
}

async function keep(path: string): Promise<Response> {
  const cache = await caches.open(RELEASE.name);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(path);
  if (response.ok) await cache.put(path, response.clone()).catch(() => undefined);
  return response;
}

function fileFor({
  url,
  mode,
  method,
}: Pick<Request, 'url'> & Partial<Request>): string | undefined {
  const { origin, pathname } = new URL(url);
  if (origin !== self.location.origin || method === 'POST') return undefined;
  const isScreen = mode === 'navigate' && !/^\/(api|staff)\b|\./.test(pathname);
  return isScreen ? '/' : FILES.has(pathname) ? pathname : undefined;
}

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('activate', (event) => event.waitUntil(activate()));

self.addEventListener('fetch', (event) => {
  const path = fileFor(event.request);
  if (path) event.respondWith(keep(path));
});

// The page names the scripts that it loaded before this worker was there to see them.
self.addEventListener('message', (event) => {
  const paths = (event.data as string[]).flatMap((url) => fileFor({ url }) ?? []);
  event.waitUntil(Promise.allSettled(paths.map(keep)));
});

self.addEventListener('push', (event) => event.waitUntil(showPush(event.data?.json())));
self.addEventListener('notificationclick', (event) =>
  event.waitUntil(openTapped(event.notification)),
);
