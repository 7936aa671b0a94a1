/** `unavailable` is a browser that has no push, such as Safari outside an installed app. */
export type PushPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

/** The text that tells her what to do about that, in this browser. */
export type PushAdvice =
  'pushAddToHomeScreen' | 'pushOpenInSafari' | 'pushOpenInChrome' | 'pushUnavailable';

export interface PushListeners {
  onTap(noticeId: string): void;
  /** A push has come while the app is open. */
  onArrival(): void;
}
