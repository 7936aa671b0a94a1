import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useCharity } from '@/api/charity';
import { blankDraft, findDraft, saveDraft } from '@/api/drafts';
import { submitWith } from '@/api/forms';
import { isLocked as isLockedNow } from '@/api/lock-state';
import { attachPhoto, discardPhoto, useUnsentPhotos } from '@/api/photos';
import { useIsLocked } from '@/api/pin';
import { useCreateTicket } from '@/api/support';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { ChoiceField } from '@/components/forms/choices';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { Screen } from '@/components/frames/screen';
import { DangerCallout } from '@/components/support/danger-callout';
import { ReplyHours } from '@/components/support/helpline-row';
import { UnsentPhotoRow } from '@/components/support/photo-bubble';
import { Send } from '@/constants/icons';
import { TICKET_PICTURES } from '@/constants/support';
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
  const isLocked = useIsLocked();
  const photos = useUnsentPhotos(draft.requestKey);
  const create = useCreateTicket(draft.requestKey);
  const submit = submitWith(
    form,
    create,
    ({ id }) => isLockedNow() || navigation.replace('Ticket', { id }),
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

  if (create.isSuccess) {
    return (
      <Screen hasBack title={t('newTicket')}>
        <Callout tone="good" text={t('ticketReceived')} spoken />
        <ReplyHours />
        {urgency === 'Urgent' && <DangerCallout number={charity?.emergencyNumber} />}
      </Screen>
    );
  }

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
      {!isLocked && (
        <>
          {photos.map((photo) => (
            <UnsentPhotoRow
              key={photo.requestKey}
              base64={photo.base64}
              onDiscard={() => discardPhoto(draft.requestKey, photo)}
            />
          ))}
          {photos.length > 0 && (
            <Text type="small" color={COLORS.quiet}>
              {t('photoNotKept')}
            </Text>
          )}
          <AddPhoto
            target={{ id: draft.requestKey, isDraft: true }}
            count={photos.length}
            onPicked={(base64) => attachPhoto(draft.requestKey, base64)}
          />
        </>
      )}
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
