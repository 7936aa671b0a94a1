import { FIRST_IOS_WITH_PUSH, IN_APP_BROWSERS } from '@/constants/browsers';
import type { PushAdvice } from '@/types/push';

export interface Browser {
  userAgent: string;
  hasTouch: boolean;
  /** Opened from the home screen. */
  isInstalled: boolean;
}

/** For a browser that has no push. */
export function adviceFor({ userAgent, hasTouch, isInstalled }: Browser): PushAdvice {
  if (isInstalled) return 'pushUnavailable';
  // An iPad calls itself a Mac.
  const isIos = /iPhone|iPad/.test(userAgent) || (hasTouch && userAgent.includes('Macintosh'));
  if (!isIos) return IN_APP_BROWSERS.test(userAgent) ? 'pushOpenInChrome' : 'pushUnavailable';
  const [, major, minor] = /(?:OS|Version)[ /](\d+)[._](\d+)/.exec(userAgent) ?? [];
  if (Number(major) + Number(minor) / 10 < FIRST_IOS_WITH_PUSH) return 'pushUnavailable';
  const isInApp = IN_APP_BROWSERS.test(userAgent) || !userAgent.includes('Safari/');
  return isInApp ? 'pushOpenInSafari' : 'pushAddToHomeScreen';
}
