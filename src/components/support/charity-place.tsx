import { type ReactElement, use } from 'react';

import { Clock } from '@/constants/icons';
import { useLanguage, useT } from '@/i18n/translate';
import { textIn } from '@contract/charity';

import { Card } from '../basics/card';
import { LeadFact } from '../basics/fact';
import { Column } from '../basics/layout';
import { Heading } from '../basics/text';
import { CurrentCharity } from '../frames/current-charity';
import { VenueFact } from '../programme/listing-facts';

export function CharityPlace(): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const { address, openingHours } = use(CurrentCharity) ?? {};
  if (!address && !openingHours) return null;
  return (
    <Column gap="sm">
      <Heading>{t('visitUs')}</Heading>
      <Card>
        {address && <VenueFact venue={textIn(address, language)} onMap={address.en} />}
        {openingHours && <LeadFact icon={Clock}>{textIn(openingHours, language)}</LeadFact>}
      </Card>
    </Column>
  );
}
