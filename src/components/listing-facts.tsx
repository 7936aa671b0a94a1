import type { ReactElement } from 'react';

import { Star, Users, Wallet } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';

import { Fact } from './fact';

interface Props {
  listing: { fee: number; capacity: number; membersOnly: boolean };
  currency: string | undefined;
}

/** The facts that an activity and a course both have. */
export function ListingFacts({ listing, currency }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Fact icon={Wallet} label={t('fee')}>
        {format.fee(listing.fee, currency)}
      </Fact>
      <Fact icon={Star} label={t('whoCanJoin')}>
        {t(listing.membersOnly ? 'membersOnly' : 'everyone')}
      </Fact>
      <Fact icon={Users} label={t('capacity')}>
        {String(listing.capacity)}
      </Fact>
    </>
  );
}
