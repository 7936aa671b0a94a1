import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Check, Clock, type Icon, TriangleAlert } from '@/constants/icons';
import { COLORS, SIZE, SPACE, TONES } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Instant } from '@contract/dates';
import type { TicketMessage } from '@contract/support';

import { Card } from '../basics/card';
import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';

interface Props extends Pick<TicketMessage, 'author' | 'authorName'> {
  /** Left out for one that is not sent yet. */
  sentAt?: Instant;
  isSending?: boolean;
  /** The question that it answers. */
  quote?: string;
  body?: string;
  /** It is as wide as a bubble can be, for what has no width of its own. */
  isWide?: boolean;
  children?: ReactNode;
}

function Stamp({
  text,
  icon,
  isWarning,
}: {
  text: string;
  icon?: Icon;
  isWarning?: boolean;
}): ReactElement {
  const ink = isWarning ? TONES.waiting.ink : COLORS.quiet;
  return (
    <Row gap="xs" style={styles.stamp}>
      <Text type={isWarning ? 'label' : 'stamp'} color={ink}>
        {text}
      </Text>
      {icon && <Glyph icon={icon} color={ink} size={SIZE.iconSmall} />}
    </Row>
  );
}

export function MessageBubble(props: Props): ReactElement {
  const { author, authorName, sentAt, isSending, quote, body, isWide, children } = props;
  const t = useT();
  const format = useFormat();
  const isHers = author === 'User';
  const writer = isHers ? t('you') : authorName ? `${authorName} (${t('staff')})` : t('staff');
  return (
    <Card
      style={[
        styles.bubble,
        isHers ? styles.hers : styles.theirs,
        isWide && styles.wide,
        !sentAt && styles.unsent,
      ]}
    >
      {quote ? (
        <View style={styles.quote}>
          <Text type="small" color={COLORS.quiet}>
            {quote}
          </Text>
        </View>
      ) : null}
      {body ? <Text selectable>{body}</Text> : null}
      {children}
      {sentAt ? (
        <Stamp text={`${writer} · ${format.stamp(sentAt)}`} icon={isHers ? Check : undefined} />
      ) : isSending ? (
        <Stamp text={t('sending')} icon={Clock} />
      ) : (
        <Stamp text={t('notSent')} icon={TriangleAlert} isWarning />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACE.xs,
    maxWidth: SIZE.bubbleWidth,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  wide: { width: SIZE.bubbleWidth },
  hers: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: COLORS.accentSoft,
    backgroundColor: COLORS.accentSoft,
  },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
  unsent: { borderStyle: 'dashed', borderColor: COLORS.fieldLine, backgroundColor: COLORS.card },
  quote: {
    paddingLeft: SPACE.sm,
    borderLeftWidth: SIZE.strongLine,
    borderLeftColor: COLORS.accent,
  },
  stamp: { justifyContent: 'flex-end' },
});
