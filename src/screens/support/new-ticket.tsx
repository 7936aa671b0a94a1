import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useCharity } from '@/api/charity';
import { blankDraft, findDraft, saveDraft } from '@/api/drafts';
import { submitWith } from '@/api/forms';
import { useCreateTicket } from '@/api/support';
import { ChoiceField } from '@/components/choices';
import { DangerCallout } from '@/components/danger-callout';
import { Field } from '@/components/field';
import { FormScreen } from '@/components/form-screen';
import { Text } from '@/components/text';
import { Send } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import {
  CONTACT_METHODS,
  type NewTicket,
  TICKET_CATEGORIES,
  ticketInput,
  URGENCIES,
} from '@contract/support';

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const t = useT();
  const charity = useCharity();
  const [draft] = useState(() => findDraft(route.params?.draft ?? '') ?? blankDraft());
  const create = useCreateTicket(draft.requestKey);
  const form = useForm<z.input<typeof ticketInput>, unknown, NewTicket>({
    resolver: zodResolver(ticketInput),
    defaultValues: draft,
  });
  const { control, subscribe } = form;
  const urgency = useWatch({ control, name: 'urgency' });
  const submit = submitWith(form, create, ({ id }) => navigation.replace('Ticket', { id }));

  // In the address, so that a browser's reload comes back to it.
  useEffect(() => navigation.setParams({ draft: draft.requestKey }), [navigation, draft]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ ...draft, ...values }),
      }),
    [subscribe, draft],
  );

  return (
    <FormScreen
      title={t('newTicket')}
      control={control}
      write={create}
      button={{ icon: Send, label: t('send'), onPress: submit }}
    >
      <ChoiceField
        control={control}
        name="urgency"
        label={t('urgency')}
        options={URGENCIES}
        labelOf={(option) => t(`urgency${option}`)}
      />
      {urgency === 'Urgent' && <DangerCallout number={charity?.emergencyNumber} />}
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={TICKET_CATEGORIES}
        labelOf={(option) => t(`category${option}`)}
      />
      <Field control={control} name="subject" kind="privateLine" label={t('subject')} />
      <Field
        control={control}
        name="description"
        kind="privateText"
        label={t('description')}
        hint={t('descriptionHint')}
      />
      <ChoiceField
        control={control}
        name="contactMethod"
        label={t('contactMethod')}
        options={CONTACT_METHODS}
        labelOf={(option) => t(`contact${option}`)}
      />
      <Text color={COLORS.quiet}>{t('draftNote')}</Text>
    </FormScreen>
  );
}
