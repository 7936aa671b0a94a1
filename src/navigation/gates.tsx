import type { ReactElement, ReactNode } from 'react';

import { SignInInvitation } from '@/components/account/sign-in-invitation';
import { Screen } from '@/components/frames/screen';
import { StandIn } from '@/components/frames/screen-frame';
import { type TextKey, useT } from '@/i18n/translate';
import { useSession } from '@/session/store';

interface GateProps {
  title: TextKey;
  children: ReactNode;
}

function SignedInGate({ title, children }: GateProps): ReactElement {
  const t = useT();
  const { status, accountId } = useSession();
  const invitation = (
    <Screen title={t(title)} hasBack>
      <SignInInvitation />
    </Screen>
  );
  // What she typed outlasts an expired session, unseen, but never reaches another account.
  return (
    <StandIn key={accountId} value={status === 'signedIn' ? null : invitation}>
      {children}
    </StandIn>
  );
}

/** The `layout` of a screen that needs an account. */
export function signedIn(title: TextKey): (props: { children: ReactNode }) => ReactElement {
  return function SignedInLayout({ children }) {
    return <SignedInGate title={title}>{children}</SignedInGate>;
  };
}
