import type { ReactElement } from 'react';

import { Phone, User } from '@/constants/icons';
import { Globe } from '@/constants/rare-icons';
import { useT } from '@/i18n/translate';
import type { TypedDetails } from '@contract/accounts';

import { Fact } from '../basics/fact';
import { commonNationality } from '../forms/common-nationality';

/** Someone whom staff added may have only a name. */
export function DetailFacts({ fullName, phone, nationality }: TypedDetails): ReactElement {
  const t = useT();
  const common = commonNationality(nationality);
  return (
    <>
      <Fact icon={User} label={t('fullName')}>
        {fullName}
      </Fact>
      {phone !== '' && (
        <Fact icon={Phone} label={t('phone')}>
          {phone}
        </Fact>
      )}
      {nationality !== '' && (
        <Fact icon={Globe} label={t('nationality')}>
          {common ? t(common) : nationality}
        </Fact>
      )}
    </>
  );
}
