import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { useProfile } from '@/api/accounts';
import { submitWith, useEditing } from '@/api/forms';
import { useChangeEmergencyContact, useMembership } from '@/api/membership';
import { Callout } from '@/components/basics/callout';
import { EmptyState } from '@/components/basics/empty-state';
import { Loaded } from '@/components/basics/loaded';
import { Text } from '@/components/basics/text';
import { EmergencyFields } from '@/components/forms/emergency-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { Screen } from '@/components/frames/screen';
import { Lock } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import { emergencyContactInput } from '@contract/membership';

export function EmergencyContactScreen(): ReactElement {
  const t = useT();
  const isOnline = useOnline();
  const membership = useMembership();
  const nationality = useProfile().data?.nationality;
  const change = useChangeEmergencyContact();
  const { emergencyName, emergencyPhone } = membership.data ?? {};
  const stored = useMemo(
    () => ({ emergencyName: emergencyName ?? '', emergencyPhone: emergencyPhone ?? '' }),
    [emergencyName, emergencyPhone],
  );
  const form = useForm({ resolver: zodResolver(emergencyContactInput), defaultValues: stored });
  const { isDirty } = form.formState;
  const submit = submitWith(form, useEditing(form, stored, change));

  const title = t('emergencyContact');
  // The saved copy has only her card.
  if (emergencyName === undefined) {
    return (
      <Screen hasBack title={title}>
        {isOnline ? (
          <Loaded remote={{ ...membership, data: undefined }} />
        ) : (
          <EmptyState icon={Lock} text={t('contactNotSaved')} />
        )}
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      control={form.control}
      write={change}
      button={{ label: t('save'), onPress: submit }}
      guardsLeaving
    >
      {change.isSuccess && !isDirty ? (
        <Callout tone="good" text={t('saved')} spoken />
      ) : (
        <Text>{t('emergencyContactBody')}</Text>
      )}
      <EmergencyFields control={form.control} nationality={nationality} />
    </FormScreen>
  );
}
