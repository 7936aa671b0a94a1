import type { ReactElement } from 'react';

import { signOut } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { Callout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { LinkRow } from '@/components/basics/link-row';
import { Text } from '@/components/basics/text';
import { ExternalLink, FileText, LogOut } from '@/constants/icons';
import { openOutside } from '@/device/platform';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';

// What Profile has with and without an account.

export function DocumentRows(): ReactElement {
  const t = useT();
  const charity = useCharity();
  return (
    <>
      {charity &&
        (['privacy', 'terms'] as const).map((name) => (
          <LinkRow
            key={name}
            icon={FileText}
            endIcon={ExternalLink}
            label={t(name)}
            onPress={() => openOutside(charity[`${name}Url`])}
          />
        ))}
    </>
  );
}

/** `isFinal` if she has nothing to sign in again with. */
export function SignOutRow({ isFinal }: { isFinal?: boolean }): ReactElement {
  const t = useT();
  const leave = (): void => {
    signOut();
    startOver('Welcome');
  };
  return (
    <ConfirmedAction
      trigger={(ask) => <LinkRow icon={LogOut} label={t('signOut')} onPress={ask} />}
      title={t('signOutTitle')}
      confirmLabel={t('signOut')}
      onConfirm={leave}
      worksOffline
    >
      {isFinal && (
        <Callout tone="waiting" text={t('addPhone')}>
          <Text>{t('addPhoneBody')}</Text>
        </Callout>
      )}
      <Text>{t('signOutBody')}</Text>
    </ConfirmedAction>
  );
}
