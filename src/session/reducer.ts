export interface Session {
  /** `expired` remembers the account, so that she can get her screen and draft back. */
  status: 'guest' | 'signedIn' | 'expired';
  accountId: string | null;
}

export type SessionEvent =
  | { type: 'restored'; accountId: string | null; hasTokens: boolean }
  | { type: 'signedIn'; accountId: string }
  | { type: 'expired' }
  | { type: 'signedOut' };

export const GUEST: Session = { status: 'guest', accountId: null };

export function reduceSession(session: Session, event: SessionEvent): Session {
  switch (event.type) {
    case 'restored':
      // On iOS tokens outlive an uninstall, so without a saved account they count for nothing.
      if (!event.accountId) return GUEST;
      return { status: event.hasTokens ? 'signedIn' : 'expired', accountId: event.accountId };
    case 'signedIn':
      return { status: 'signedIn', accountId: event.accountId };
    case 'expired':
      return session.status === 'signedIn' ? { ...session, status: 'expired' } : session;
    case 'signedOut':
      return GUEST;
  }
}
