// Shows a caseworker's alerts, and a door list that is reloaded with no connection. It stores no page.

import { BACK_OFFICE_CACHE, KEPT_LIST } from '../contract/back-office-storage';
import type { AlertPushContent } from '../contract/notices';

declare const self: ServiceWorkerGlobalScope;

const DOOR_FILES = ['/back-office.css', '/back-office.js', '/door.js'];
const ANSWER_MS = 8000;

/** The list's own script has kept a copy in its tab. */
const KEPT_PAGE = `<!doctype html><meta charset="utf-8"><script>
document.write(sessionStorage.getItem('${KEPT_LIST}' + location.pathname) ||
  '<meta name="viewport" content="width=device-width"><title>No connection</title><p>No connection. <a href="">Try again</a>')
</script>`;

async function orElse(
  request: Request,
  kept: () => Promise<Response | undefined>,
): Promise<Response> {
  const answer = fetch(request);
  const late = new Promise<undefined>((resolve) => setTimeout(resolve, ANSWER_MS));
  const prompt = await Promise.race([answer.catch(() => undefined), late]);
  return prompt && prompt.status < 500 ? prompt : ((await kept()) ?? answer);
}

async function doorFile(request: Request): Promise<Response> {
  const cache = await caches.open(BACK_OFFICE_CACHE);
  const response = await orElse(request, () => cache.match(request, { ignoreVary: true }));
  if (response.ok) await cache.put(request, response.clone()).catch(() => undefined);
  return response;
}

self.addEventListener('install', (event) =>
  event.waitUntil(
    caches
      .open(BACK_OFFICE_CACHE)
      .then((cache) => cache.addAll(DOOR_FILES))
      .then(() => self.skipWaiting()),
  ),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const headers = { 'content-type': 'text/html' };
  if (DOOR_FILES.includes(pathname)) event.respondWith(doorFile(request));
  else if (request.mode === 'navigate' && request.method === 'GET' && pathname.endsWith('/door'))
    event.respondWith(orElse(request, async () => new Response(KEPT_PAGE, { headers })));
});

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data?.json() as AlertPushContent;
  // Each repeat takes the place of the last, and sounds again.
  const insistent = { tag: 'alert', renotify: true, requireInteraction: true };
  event.waitUntil(
    self.registration.showNotification(title, { body, data, icon: '/icon-192.png', ...insistent }),
  );
});

self.addEventListener('notificationclick', (event) => {
  const { path } = event.notification.data as AlertPushContent['data'];
  event.notification.close();
  // A new window, since one that is open may hold a reply that is half typed.
  event.waitUntil(self.clients.openWindow(path));
});
