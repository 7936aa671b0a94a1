import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { useCharity } from '@/api/charity';
import { submitWith } from '@/api/forms';
import { keepUnsentReply, listedTicket, unsentReply, useReply, useThread } from '@/api/support';
import { Button } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { EmptyState } from '@/components/basics/empty-state';
import { Row } from '@/components/basics/layout';
import { Loaded } from '@/components/basics/loaded';
import { TicketChips } from '@/components/basics/status-chips';
import { Field } from '@/components/forms/field';
import { LeaveGuard } from '@/components/forms/leave-guard';
import { Screen } from '@/components/frames/screen';
import { DangerCallout } from '@/components/support/danger-callout';
import { Lock, Send } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { noteUse } from '@/session/support-lock';
import { replyInput } from '@contract/support';

import { Messages } from './thread';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { id } = route.params;
  const t = useT();
  const isOnline = useOnline();
  const charity = useCharity();
  const thread = useThread(id);
  const form = useForm({ resolver: zodResolver(replyInput), defaultValues: { body: '' } });
  const { isDirty } = form.formState;
  const { subscribe, setValue } = form;
  useEffect(() => {
    setValue('body', unsentReply(id), { shouldDirty: true });
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        noteUse();
        keepUnsentReply(id, values.body);
      },
    });
  }, [id, subscribe, setValue]);
  const reply = useReply(id, thread.data?.messages, (sent) => {
    // On a slow connection she may have typed on; that part is not yet sent.
    const typed = form.getValues('body').trimStart();
    const unsent = typed.startsWith(sent) ? typed.slice(sent.length).trim() : typed;
    keepUnsentReply(id, unsent);
    form.reset({ body: unsent }, { keepDefaultValues: true });
  });
  const send = submitWith(form, reply);

  const scroll = useRef<ScrollView>(null);
  const replies = thread.data?.messages.length;
  useEffect(() => {
    if (replies) requestAnimationFrame(() => scroll.current?.scrollToEnd());
  }, [replies]);

  const ticket = thread.data?.ticket ?? listedTicket(id);
  const composer = (
    <>
      <ErrorCallout error={reply.error} />
      <Field
        control={form.control}
        name="body"
        kind="reply"
        label={t('yourReply')}
        hint={isOnline ? undefined : t('needsConnection')}
        action={
          <Button
            icon={Send}
            label={t('send')}
            disabled={!isOnline}
            busy={reply.isPending}
            onPress={send}
          />
        }
      />
    </>
  );
  return (
    <Screen
      hasBack
      title={ticket?.subject ?? t('ticket')}
      scrollRef={scroll}
      onRefresh={thread.refetch}
      pinned={ticket?.urgency === 'Urgent' && <DangerCallout number={charity?.emergencyNumber} />}
      footer={ticket && (ticket.status !== 'Closed' || isDirty) && composer}
    >
      {ticket && (
        <Row wrap gap="xs">
          <TicketChips ticket={ticket} />
        </Row>
      )}
      {!thread.data && !isOnline ? (
        <EmptyState icon={Lock} text={t('threadNotSaved')} />
      ) : (
        <Loaded remote={thread}>{(data) => <Messages {...data} />}</Loaded>
      )}
      <LeaveGuard when={isDirty} onLeave={() => keepUnsentReply(id, '')} />
    </Screen>
  );
}
