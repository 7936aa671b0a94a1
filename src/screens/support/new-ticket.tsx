import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useCharity } from '@/api/charity';
import { blankDraft, findDraft, saveDraft } from '@/api/drafts';
import { submitWith } from '@/api/forms';
import { isLocked } from '@/api/lock-state';
import { useOutbox } from '@/api/outbox';
import { useCreateTicket } from '@/api/support';
import { Text } from '@/components/basics/text';
import { ChoiceField } from '@/components/forms/choice-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { DangerCallout } from '@/components/support/danger-callout';
import { ReplyHours } from '@/components/support/helplines';
import { Send } from '@/constants/rare-icons';
import { TICKET_PICTURES } from '@/constants/ticket-pictures';
import { COLORS } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { noteUse } from '@/session/support-lock';
import {
  CONTACT_METHODS,
  type NewTicket,
  TICKET_CATEGORIES,
  ticketInput,
  URGENCIES,
} from '@contract/support';

import { AddPhoto } from './add-photo';
import { AfterClosing } from './after-closing';
import { Outbox } from './outbox';
import { Received } from './received';

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const t = useT();
  const charity = useCharity();
  const [draft] = useState(() => findDraft(route.params?.draft ?? '') ?? blankDraft());
  const form = useForm<z.input<typeof ticketInput>, unknown, NewTicket>({
    resolver: zodResolver(ticketInput),
    defaultValues: draft,
  });
  const { control, subscribe } = form;
  const urgency = useWatch({ control, name: 'urgency' });
  const photos = useOutbox(draft.requestKey);
  const create = useCreateTicket(draft.requestKey);
  const submit = submitWith(
    form,
    create,
    ({ id }) => isLocked() || navigation.replace('Ticket', { id }),
  );

  // In the address, so that a browser's reload comes back to it.
  useEffect(() => navigation.setParams({ draft: draft.requestKey }), [navigation, draft]);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          noteUse();
          saveDraft({ ...draft, ...values });
        },
      }),
    [subscribe, draft],
  );

  /** Fills in a subject that is empty, or is still the one that her last choice filled in. */
  const suggestSubject = (category: NewTicket['category']): void => {
    const about = (each: NewTicket['category']): string =>
      t('subjectAbout', { category: t(`category${each}`) });
    if (['', ...TICKET_CATEGORIES.map(about)].includes(form.getValues('subject').trim())) {
      form.setValue('subject', about(category), { shouldValidate: true });
    }
  };

  if (create.isSuccess) return <Received ticket={create.data} />;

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
        pictureOf={(option) => TICKET_PICTURES[option]}
        onChosen={suggestSubject}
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
      <Outbox id={draft.requestKey} isDraft />
      <AfterClosing />
      <AddPhoto target={{ id: draft.requestKey, isDraft: true }} count={photos.length} />
      <ChoiceField
        control={control}
        name="contactMethod"
        label={t('contactMethod')}
        options={CONTACT_METHODS}
        labelOf={(option) => t(`contact${option}`)}
      />
      <ReplyHours />
      <Text color={COLORS.quiet}>{t('draftNote')}</Text>
    </FormScreen>
  );
}
