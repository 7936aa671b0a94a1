// Shows a caseworker's alerts. It keeps no page, and answers no request.

import type { AlertPushContent } from '../contract/notices';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));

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
