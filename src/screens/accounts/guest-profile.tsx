import { type ReactElement, use } from 'react';

import { LanguagePicker } from '@/components/account/language-picker';
import { SignInInvitation } from '@/components/account/sign-in-invitation';
import { FieldFrame } from '@/components/forms/field-frame';
import { Screen } from '@/components/frames/screen';
import { LanguageWish } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { useSession } from '@/session/store';

import { DocumentRows, SignOutRow } from './profile-rows';

export function GuestProfileScreen(): ReactElement {
  const t = useT();
  const { status } = useSession();
  return (
    <Screen title={t('profile')}>
      <SignInInvitation />
      <FieldFrame label={t('language')}>
        <LanguagePicker onChange={use(LanguageWish).choose} />
      </FieldFrame>
      <DocumentRows />
      {/* Her draft is still on the phone. */}
      {status === 'expired' && <SignOutRow />}
    </Screen>
  );
}
