import { type ReactElement, use } from 'react';

import { Wallet } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';

import { Card } from '../basics/card';
import { LeadFact } from '../basics/fact';
import { CurrentCharity } from '../frames/current-charity';

/** Nothing, where membership is free. */
export function MembershipFee(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const charity = use(CurrentCharity);
  if (!charity?.membershipFee) return null;
  return (
    <Card>
      <LeadFact icon={Wallet} detail={t('payAtCharity')}>
        {t('membershipFee', { fee: format.price(charity.membershipFee, charity.currency) })}
      </LeadFact>
    </Card>
  );
}
