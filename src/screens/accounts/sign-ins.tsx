import type { ReactElement } from 'react';

import { useSignIns, useSignOutOthers } from '@/api/credentials';
import { SignInCard } from '@/components/account/sign-in-card';
import { WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { Loaded } from '@/components/basics/loaded';
import { Text } from '@/components/basics/text';
import { Screen } from '@/components/frames/screen';
import { LogOut } from '@/constants/icons';
import { useT } from '@/i18n/translate';

export function SignInsScreen(): ReactElement {
  const t = useT();
  const signIns = useSignIns();
  const signOut = useSignOutOthers();
  const hasOthers = signIns.data?.some(({ isThisOne }) => !isThisOne);
  const label = t('signOutOthers');
  const footer = (
    <>
      <ErrorCallout error={signOut.error} />
      <ConfirmedAction
        trigger={(ask) => (
          <WriteButton icon={LogOut} label={label} busy={signOut.isPending} onPress={ask} />
        )}
        title={label}
        confirmLabel={t('signOutOthersConfirm')}
        onConfirm={() => signOut.mutate()}
      >
        <Text>{t('signOutOthersBody')}</Text>
      </ConfirmedAction>
    </>
  );
  return (
    <Screen hasBack title={t('signIns')} onRefresh={signIns.refetch} footer={hasOthers && footer}>
      <Loaded remote={signIns}>
        {(all) => all.map((signIn) => <SignInCard key={signIn.id} signIn={signIn} />)}
      </Loaded>
      {hasOthers === false && <Callout tone="good" text={t('onlyHere')} spoken />}
    </Screen>
  );
}
