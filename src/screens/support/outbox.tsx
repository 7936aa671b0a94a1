import type { ReactElement } from 'react';
import { View } from 'react-native';

import { discard, send, useOutbox } from '@/api/outbox';
import { Button } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { IconButton } from '@/components/basics/icon-button';
import { Row } from '@/components/basics/layout';
import { TapGuard } from '@/components/basics/tap-guard';
import { Text } from '@/components/basics/text';
import { MessageBubble } from '@/components/support/message-bubble';
import { TicketPhoto } from '@/components/support/photo-bubble';
import { RotateCw } from '@/constants/icons';
import { Send, Trash } from '@/constants/rare-icons';
import { COLORS } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { usePhraseBook, useT } from '@/i18n/translate';
import type { Unsent } from '@/types/support';

import { VoiceNote } from './voice-note';

interface Props {
  id: string;
  /** Its attachments go with the ticket, and cannot be sent before it. */
  isDraft?: boolean;
}

function UnsentBubble({ id, isDraft, item }: Props & { item: Unsent }): ReactElement {
  const t = useT();
  const { phrases } = usePhraseBook();
  const isOnline = useOnline();
  const { isSending, error } = item;
  const discarding = { icon: Trash, label: t('discard'), onPress: () => discard(id, item) };
  return (
    <MessageBubble
      author="User"
      isSending={isSending}
      body={item.kind === 'phrase' ? phrases[item.phrase] : undefined}
      isWide={item.kind !== 'phrase' || !isSending}
    >
      {item.kind === 'photo' && <TicketPhoto photo={item} />}
      {item.kind === 'voice' && <VoiceNote source={item} seconds={item.seconds} />}
      <ErrorCallout error={error ?? null} />
      {isDraft && <Button look="link" {...discarding} />}
      {!isDraft && !isSending && (
        <Row gap="xs">
          <IconButton {...discarding} />
          <View style={{ flex: 1 }}>
            <Button
              icon={error ? RotateCw : Send}
              label={t(error ? 'tryAgain' : 'send')}
              disabled={!isOnline}
              onPress={() => send(id, item)}
            />
          </View>
        </Row>
      )}
    </MessageBubble>
  );
}

/** What staff do not have yet, of one ticket or draft. She sees or hears each before it goes. */
export function Outbox(props: Props): ReactElement {
  const t = useT();
  const items = useOutbox(props.id);
  const isUploading = items.some(({ kind, isSending }) => kind !== 'phrase' && isSending);
  return (
    <>
      {items.map((item) => (
        // When one goes, the next one's Discard takes its place.
        <TapGuard key={item.requestKey} restartOn={items.length}>
          <UnsentBubble {...props} item={item} />
        </TapGuard>
      ))}
      {(props.isDraft ? items.length > 0 : isUploading) && (
        <Text type="small" color={COLORS.quiet}>
          {t(props.isDraft ? 'attachmentsNotKept' : 'stillSending')}
        </Text>
      )}
    </>
  );
}
