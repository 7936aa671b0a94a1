import type { PushAdvice, PushListeners, PushPermission } from '@/types/push';
import type { PushAddress, WorkerMessage } from '@contract/notices';

import { adviceFor } from './push-advice';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
};

const hasPush = (): boolean => 'PushManager' in window && 'serviceWorker' in navigator;

export async function readPushPermission(): Promise<PushPermission> {
  return hasPush() ? PERMISSIONS[Notification.permission] : 'unavailable';
}

export function adviceWithoutPush(): PushAdvice {
  return adviceFor({
    userAgent: navigator.userAgent,
    hasTouch: navigator.maxTouchPoints > 0,
    isInstalled: matchMedia('(display-mode: standalone)').matches,
  });
}

/** Call it in her tap, with nothing awaited before, or Safari does not ask. */
export async function askPushPermission(_channelName: string): Promise<PushPermission> {
  return hasPush() ? PERMISSIONS[await Notification.requestPermission()] : 'unavailable';
}

export async function subscribeToPush(serverKey: () => Promise<string>): Promise<PushAddress> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const applicationServerKey = await serverKey();
  const subscribe = (): Promise<PushSubscription> =>
    pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const subscription = await subscribe().catch(async (error: Error) => {
    // It has one under another key, which happens if the hub has started afresh.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return subscribe();
  });
  return { token: subscription.endpoint, keys: subscription.toJSON().keys as PushAddress['keys'] };
}

/** Also clears what has been shown, which the next person to hold the phone could read. */
export async function unsubscribeFromPush(): Promise<void> {
  const registration = hasPush() ? await navigator.serviceWorker.getRegistration() : undefined;
  for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
  await (await registration?.pushManager.getSubscription())?.unsubscribe();
}

/** With the app closed, the service worker opens it at the address of the notice. */
export function watchPushes({ onTap, onArrival }: PushListeners): () => void {
  const listener = ({ data }: MessageEvent<WorkerMessage>): void =>
    data.type === 'tapped' ? onTap(data.noticeId) : onArrival();
  navigator.serviceWorker?.addEventListener('message', listener);
  return () => navigator.serviceWorker?.removeEventListener('message', listener);
}
