/** `unavailable` is a browser that has no push, such as Safari outside an installed app. */
export type PushPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface PushListeners {
  onTap(noticeId: string): void;
  /** A push has come while the app is open. */
  onArrival(): void;
}
