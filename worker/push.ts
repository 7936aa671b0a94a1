import type { WebPushContent, WorkerMessage } from '../contract/notices';

declare const self: ServiceWorkerGlobalScope;

/** Not the staff pages, which share the origin. */
async function openApps(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter(({ url }) => !new URL(url).pathname.startsWith('/staff'));
}

export async function showPush({ title, body, data }: WebPushContent): Promise<void> {
  // With a tag, one that is sent again takes the place of the first.
  await self.registration.showNotification(title, {
    body,
    data,
    tag: data.noticeId,
    icon: '/icon-192.png',
  });
  for (const app of await openApps())
    app.postMessage({ type: 'arrived', ...data } satisfies WorkerMessage);
}

export async function openTapped(notification: Notification): Promise<void> {
  const { noticeId } = notification.data as WebPushContent['data'];
  notification.close();
  const [app] = await openApps();
  // A message and not a new address, which would lose what she is typing.
  app?.postMessage({ type: 'tapped', noticeId } satisfies WorkerMessage);
  await (app ? app.focus() : self.clients.openWindow(`/updates?open=${noticeId}`));
}
