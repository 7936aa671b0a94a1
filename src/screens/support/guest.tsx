import type { ReactElement } from 'react';

import { SignInInvitation } from '@/components/account/sign-in-invitation';
import { Screen } from '@/components/frames/screen';
import { Helplines } from '@/components/support/helplines';
import { useT } from '@/i18n/translate';

import { ForEveryone } from './for-everyone';

export function GuestSupport({ hasBack }: { hasBack: boolean }): ReactElement {
  return (
    <Screen title={useT()('support')} hasBack={hasBack}>
      <Helplines />
      <SignInInvitation />
      <ForEveryone />
    </Screen>
  );
}
