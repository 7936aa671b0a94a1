import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { useCharity } from '@/api/charity';
import { submitWith } from '@/api/forms';
import { listedTicket, type Thread, useReply, useResolve, useThread } from '@/api/support';
import { Button, WriteButton } from '@/components/button';
import { Callout, ErrorCallout } from '@/components/callout';
import { DangerCallout } from '@/components/danger-callout';
import { EmptyState } from '@/components/empty-state';
import { Field } from '@/components/field';
import { LeaveGuard } from '@/components/leave-guard';
import { Loaded } from '@/components/loaded';
import { MessageBubble } from '@/components/message-bubble';
import { Screen } from '@/components/screen';
import { TicketChips } from '@/components/status-chips';
import { Check, Lock, Send } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { isSettled, replyInput } from '@contract/support';

function Messages({ ticket, messages }: Thread): ReactElement {
  const t = useT();
  const resolve = useResolve(ticket.id);

  return (
    <>
      <MessageBubble author="User" body={ticket.description} sentAt={ticket.createdAt} />
      {messages.map((message) => (
        <MessageBubble key={message.id} {...message} />
      ))}
      {messages.length === 0 && !isSettled(ticket) && (
        <Callout tone="good" text={t('ticketReceived')} />
      )}
      {ticket.status === 'Closed' && <Callout tone="plain" icon={Lock} text={t('closedNote')} />}
      {!isSettled(ticket) && <ErrorCallout error={resolve.error} />}
      {!isSettled(ticket) && (
        <WriteButton
          look="link"
          icon={Check}
          label={t('markResolved')}
          busy={resolve.isPending}
          onPress={resolve.mutate}
        />
      )}
    </>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { id } = route.params;
  const t = useT();
  const isOnline = useOnline();
  const charity = useCharity();
  const thread = useThread(id);
  const form = useForm({ resolver: zodResolver(replyInput), defaultValues: { body: '' } });
  const { isDirty } = form.formState;
  const reply = useReply(id, thread.data?.messages, (sent) => {
    // On a slow connection she may have typed on; that part is not yet sent.
    const typed = form.getValues('body').trimStart();
    const unsent = typed.startsWith(sent) ? typed.slice(sent.length).trim() : typed;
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
      besideBack={ticket && <TicketChips ticket={ticket} />}
      pinned={ticket?.urgency === 'Urgent' && <DangerCallout number={charity?.emergencyNumber} />}
      footer={ticket && (ticket.status !== 'Closed' || isDirty) && composer}
    >
      {!thread.data && !isOnline ? (
        <EmptyState icon={Lock} text={t('threadNotSaved')} />
      ) : (
        <Loaded remote={thread}>{(data) => <Messages {...data} />}</Loaded>
      )}
      <LeaveGuard when={isDirty} />
    </Screen>
  );
}
