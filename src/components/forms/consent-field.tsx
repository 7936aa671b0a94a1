import { type ReactElement, use } from 'react';
import type { Control, Path } from 'react-hook-form';

import { useT } from '@/i18n/translate';

import { CurrentCharity } from '../frames/current-charity';
import { AgreementField } from './agreement-field';

export function ConsentField<Values extends { consent?: boolean }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const t = useT();
  return (
    <AgreementField
      control={control}
      name={'consent' as Path<Values>}
      label={t('consent')}
      documentLabel={t('readPrivacy')}
      documentUrl={use(CurrentCharity)?.privacyUrl}
    />
  );
}
