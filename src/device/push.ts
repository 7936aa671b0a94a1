import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { PUSH_CHANNEL, REGISTRATION_MODULE } from '@/constants/push';
import type { PushAdvice, PushListeners, PushPermission } from '@/types/push';
import type { PushAddress } from '@contract/notices';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Android shows neither its question nor a push before there is a channel. Elsewhere this does nothing. */
async function makeChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

export async function readPushPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Only a browser can be without push. */
export function adviceWithoutPush(): PushAdvice {
  return 'pushUnavailable';
}

/** `channelName` is what the phone's settings call these pushes. */
export async function askPushPermission(channelName: string): Promise<PushPermission> {
  await makeChannel(channelName);
  // Once blocked, only the phone's settings can allow it.
  if ((await readPushPermission()) === 'blocked') void Linking.openSettings();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Only a browser needs the server's key. */
export async function subscribeToPush(_serverKey: () => Promise<string>): Promise<PushAddress> {
  return { token: (await Notifications.getExpoPushTokenAsync()).data };
}

/** Or Expo's library would ask for a new token at each start, and hand it to Expo. */
async function stopAutoRegistration(): Promise<void> {
  // On iOS the call fails, as it stores a null where the native side takes only text.
  await Notifications.setAutoServerRegistrationEnabledAsync(false).catch(() =>
    requireNativeModule<{ setRegistrationInfoAsync(info: string): Promise<void> }>(
      REGISTRATION_MODULE,
    ).setRegistrationInfoAsync(JSON.stringify({ isEnabled: false })),
  );
}

/** Also clears what has been shown, which the next person to hold the phone could read. */
export async function unsubscribeFromPush(): Promise<void> {
  await Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    stopAutoRegistration(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

export function watchPushes({ onTap, onArrival }: PushListeners): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => {
      onArrival();
      return {
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      };
    },
  });
  const open = (response: Notifications.NotificationResponse | null): void => {
    const noticeId = response?.notification.request.content.data?.noticeId;
    if (typeof noticeId !== 'string') return;
    // Or the same tap would open its screen again after a restart from the crash screen.
    Notifications.clearLastNotificationResponse();
    onTap(noticeId);
  };
  // The tap that started the app came before there was a listener.
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => {
    taps.remove();
    Notifications.setNotificationHandler(null);
  };
}
