import { type ReactElement, useRef, useState } from 'react';

import { useCharity } from '@/api/charity';
import { listedTicket } from '@/api/support';
import { useResolve, useThread, useUnsentReply } from '@/api/thread';
import { ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { EmptyState } from '@/components/basics/empty-state';
import { Loaded } from '@/components/basics/loaded';
import { Shortcut } from '@/components/basics/shortcut';
import { TicketStatusChip } from '@/components/basics/status-chips';
import { Text } from '@/components/basics/text';
import { ScreenFrame } from '@/components/frames/screen-frame';
import { ChatActions, ChatBlank, HiddenTitle } from '@/components/support/chat-parts';
import type { ChatControl } from '@/components/support/chat-scroll';
import { DangerBar } from '@/components/support/danger-callout';
import { HelplinesButton } from '@/components/support/helplines';
import { Check, Lock } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { isSettled, type TicketSummary } from '@contract/support';

import { Outbox } from './outbox';
import { Reply } from './reply';
import { Messages } from './thread';

function Header({ ticket }: { ticket: TicketSummary }): ReactElement {
  const t = useT();
  const isOnline = useOnline();
  const charity = useCharity();
  const resolve = useResolve(ticket.id);
  return (
    <>
      <ChatActions>
        <HelplinesButton label={t('ourHelpline')} />
        {!isSettled(ticket) && (
          <ConfirmedAction
            trigger={(ask) => (
              <Shortcut
                icon={Check}
                label={t('markResolved')}
                disabled={!isOnline || resolve.isPending}
                onPress={ask}
              />
            )}
            title={t('resolveTitle')}
            confirmLabel={t('resolveConfirm')}
            onConfirm={() => resolve.mutate()}
          >
            <Text>{t('replyReopens')}</Text>
          </ConfirmedAction>
        )}
      </ChatActions>
      {!isSettled(ticket) && <ErrorCallout error={resolve.error} />}
      {ticket.urgency === 'Urgent' && <DangerBar number={charity?.emergencyNumber} />}
    </>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { id } = route.params;
  const t = useT();
  const isOnline = useOnline();
  const charity = useCharity();
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const thread = useThread(id, seenIds);
  const hasTyped = useUnsentReply(id) !== '';
  const chat = useRef<ChatControl>(null);
  const ticket = thread.data?.ticket ?? listedTicket(id);
  const hasHeader =
    ticket &&
    (!isSettled(ticket) || ticket.urgency === 'Urgent' || Boolean(charity?.helplines?.length));
  return (
    <ScreenFrame
      hasBack
      besideBack={ticket && <TicketStatusChip status={ticket.status} isSlim />}
      pinned={hasHeader && <Header ticket={ticket} />}
      hasSlimFooter
      footer={
        ticket &&
        (ticket.status !== 'Closed' || hasTyped) && (
          <Reply id={id} messages={thread.data?.messages} onSend={() => chat.current?.showEnd()} />
        )
      }
    >
      <HiddenTitle>{t('ticket')}</HiddenTitle>
      {thread.data ? (
        <Messages
          thread={thread.data}
          error={thread.error}
          seenIds={seenIds}
          onSeen={(seen) => setSeenIds((ids) => (ids.includes(seen) ? ids : [...ids, seen]))}
          onRefresh={thread.refetch}
          chat={chat}
        />
      ) : (
        <ChatBlank>
          {isOnline ? (
            <Loaded remote={thread} />
          ) : (
            <EmptyState icon={Lock} text={t('threadNotSaved')} />
          )}
          <Outbox id={id} />
        </ChatBlank>
      )}
    </ScreenFrame>
  );
}
