import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { TicketMessage } from '@contract/support';

import { Card } from './card';
import { Text } from './text';

export function MessageBubble({
  author,
  body,
  sentAt,
}: Pick<TicketMessage, 'author' | 'body' | 'sentAt'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const isHers = author === 'User';
  return (
    <Card style={[styles.bubble, isHers ? styles.hers : styles.theirs]}>
      <Text
        type="label"
        color={COLORS.quiet}
      >{`${t(isHers ? 'you' : 'staff')} · ${format.dayAndTime(sentAt)}`}</Text>
      <Text selectable>{body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: SPACE.xs, maxWidth: SIZE.bubbleWidth, padding: SPACE.md },
  hers: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: COLORS.accentSoft,
    backgroundColor: COLORS.accentSoft,
  },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
});
