import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Instant } from '@contract/dates';
import type { TicketMessage } from '@contract/support';

import { Card } from '../basics/card';
import { Text } from '../basics/text';

interface Props extends Pick<TicketMessage, 'author' | 'authorName'> {
  /** Left out for one that is not sent yet. */
  sentAt?: Instant;
  body?: string;
  /** A photo. */
  children?: ReactNode;
}

export function MessageBubble({ author, authorName, body, sentAt, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const isHers = author === 'User';
  const writer = isHers ? t('you') : authorName ? `${authorName} (${t('staff')})` : t('staff');
  return (
    <Card
      style={[
        styles.bubble,
        isHers ? styles.hers : styles.theirs,
        Boolean(children) && styles.wide,
      ]}
    >
      <Text
        type="label"
        color={COLORS.quiet}
      >{`${writer} · ${sentAt ? format.dayAndTime(sentAt) : t('notSent')}`}</Text>
      {body ? <Text selectable>{body}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: SPACE.xs, maxWidth: SIZE.bubbleWidth, padding: SPACE.md },
  wide: { width: SIZE.bubbleWidth },
  hers: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: COLORS.accentSoft,
    backgroundColor: COLORS.accentSoft,
  },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
});
