import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { discardPhoto, sendPhoto, usePhoto, useUnsentPhotos } from '@/api/photos';
import { useHasPin } from '@/api/pin';
import { type Thread, useResolve, useTickets } from '@/api/support';
import { Button, WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { Loaded } from '@/components/basics/loaded';
import { Text } from '@/components/basics/text';
import { ReplyHours } from '@/components/support/helpline-row';
import { MessageBubble } from '@/components/support/message-bubble';
import { TicketPhoto, UnsentPhotoRow } from '@/components/support/photo-bubble';
import { Check, Images, Lock } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import { isSettled, type TicketMessage } from '@contract/support';

import { AddPhoto } from './add-photo';

function FetchedPhoto({ ticketId, photoId }: { ticketId: string; photoId: string }): ReactElement {
  return (
    <Loaded remote={usePhoto(ticketId, photoId)}>
      {(base64) => <TicketPhoto base64={base64} />}
    </Loaded>
  );
}

function Message({ photoId, ...message }: TicketMessage): ReactElement {
  const t = useT();
  const [isShown, setShown] = useState(false);
  if (!photoId) return <MessageBubble {...message} />;
  return (
    <MessageBubble {...message}>
      {isShown ? (
        <FetchedPhoto ticketId={message.ticketId} photoId={photoId} />
      ) : (
        <Button
          look="outline"
          icon={Images}
          label={t('showPhoto')}
          onPress={() => setShown(true)}
        />
      )}
    </MessageBubble>
  );
}

/** While her first ticket waits for its first reply. */
function PinOffer(): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const isFirst = useTickets().data?.length === 1;
  if (useHasPin() || !isFirst) return null;
  return (
    <Callout tone="accent" icon={Lock} text={t('pinOffer')}>
      <Button look="outline" label={t('setPin')} onPress={() => navigation.navigate('Pin')} />
    </Callout>
  );
}

function Resolve({ id }: { id: string }): ReactElement {
  const t = useT();
  const resolve = useResolve(id);
  return (
    <>
      <ErrorCallout error={resolve.error} />
      <ConfirmedAction
        trigger={(ask) => (
          <WriteButton
            look="link"
            icon={Check}
            label={t('markResolved')}
            busy={resolve.isPending}
            onPress={ask}
          />
        )}
        title={t('resolveTitle')}
        confirmLabel={t('resolveConfirm')}
        onConfirm={() => resolve.mutate()}
      >
        <Text>{t('replyReopens')}</Text>
      </ConfirmedAction>
    </>
  );
}

export function Messages({ ticket, messages }: Thread): ReactElement {
  const t = useT();
  const { id, status } = ticket;
  const unsent = useUnsentPhotos(id);
  const isUnanswered = messages.every(({ author }) => author === 'User') && !isSettled(ticket);
  const herPhotos = messages.filter(({ author, photoId }) => author === 'User' && photoId).length;
  return (
    <>
      <MessageBubble
        author={ticket.openedByStaff ? 'Staff' : 'User'}
        body={ticket.description}
        sentAt={ticket.createdAt}
      />
      {messages.map((message) => (
        <Message key={message.id} {...message} />
      ))}
      {unsent.map((photo) => (
        <MessageBubble key={photo.requestKey} author="User">
          <UnsentPhotoRow
            {...photo}
            onRetry={() => sendPhoto(id, photo)}
            onDiscard={() => discardPhoto(id, photo)}
          />
        </MessageBubble>
      ))}
      {isUnanswered && <Callout tone="good" text={t('ticketReceived')} />}
      {(status === 'Open' || status === 'InProgress') && <ReplyHours />}
      {isUnanswered && <PinOffer />}
      {status === 'Resolved' && <Callout tone="plain" text={t('replyReopens')} />}
      {status === 'Closed' ? (
        <Callout tone="plain" icon={Lock} text={t('closedNote')} />
      ) : (
        <AddPhoto
          target={{ id, isDraft: false }}
          count={herPhotos + unsent.length}
          onPicked={(base64) => sendPhoto(id, { base64 })}
        />
      )}
      {!isSettled(ticket) && <Resolve id={id} />}
    </>
  );
}
