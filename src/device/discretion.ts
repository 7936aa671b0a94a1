import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

let hiddenScreens = 0;

function protect(isOn: boolean): void {
  // Android's one flag also blanks the app switcher. iOS has a call of its own for that.
  const asked =
    Platform.OS === 'ios'
      ? isOn
        ? enableAppSwitcherProtectionAsync(1)
        : disableAppSwitcherProtectionAsync()
      : isOn
        ? preventScreenCaptureAsync()
        : allowScreenCaptureAsync();
  asked.catch(() => undefined);
}

/** Until the result is called. Counted, since one screen may arrive before the last has gone. */
export function hideFromAppSwitcher(): () => void {
  if (hiddenScreens++ === 0) protect(true);
  return () => {
    if (--hiddenScreens === 0) protect(false);
  };
}

// On a phone, Back knows only the screens that are open.
export function setHasExited(_hasExited: boolean): void {}
export function guardHistory(): void {}
