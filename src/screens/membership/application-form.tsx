import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useProfile } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { type KnownMembership, useCharityToday } from '@/api/membership';
import { AgreementField } from '@/components/forms/agreement-field';
import {
  DateField,
  type DateParts,
  fromDateParts,
  toDateParts,
} from '@/components/forms/date-field';
import { EmergencyFields } from '@/components/forms/emergency-fields';
import { Field } from '@/components/forms/field';
import { useT } from '@/i18n/translate';
import { type Application, applicationInput } from '@contract/membership';

type Typed = Omit<Application, 'dateOfBirth'> & { dateOfBirth: DateParts };
type ApplicationForm = UseFormReturn<Typed, unknown, Application>;

/** She agrees to the terms afresh each time; the rest starts from what she last sent. */
function startingValues(membership?: KnownMembership): Typed {
  const last = membership && { ...membership, ...membership.lastSent };
  return {
    dateOfBirth: toDateParts(last?.dateOfBirth),
    employerDistrict: last?.employerDistrict ?? '',
    permitLast4: last?.permitLast4 ?? '',
    emergencyName: last?.emergencyName ?? '',
    emergencyPhone: last?.emergencyPhone ?? '',
    agreeToTerms: false,
  };
}

/** Her details are never saved on the phone, so they may arrive while she types. They fill what she has not. */
export function useApplicationForm(membership: KnownMembership | undefined): ApplicationForm {
  const today = useCharityToday();
  const input = applicationInput(() => today);
  const dateOfBirth = z.custom<DateParts>().transform(fromDateParts).pipe(input.shape.dateOfBirth);
  return useForm({
    resolver: zodResolver(input.extend({ dateOfBirth })),
    values: startingValues(membership),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}

export function ApplicationFields({ control }: Pick<ApplicationForm, 'control'>): ReactElement {
  const t = useT();
  const charity = useCharity();
  const nationality = useProfile().data?.nationality;
  return (
    <>
      <DateField control={control} name="dateOfBirth" label={t('dateOfBirth')} />
      <Field control={control} name="employerDistrict" label={t('employerDistrict')} />
      <Field
        control={control}
        name="permitLast4"
        kind="code"
        label={t('permitLast4')}
        hint={t('permitHint')}
      />
      <EmergencyFields control={control} nationality={nationality} />
      <AgreementField
        control={control}
        name="agreeToTerms"
        label={t('agreeToTerms')}
        documentLabel={t('readTerms')}
        documentUrl={charity?.termsUrl}
      />
    </>
  );
}
