import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Ban,
  Bell,
  CalendarClock,
  ChevronRight,
  CircleCheck,
  IdCard,
  Mail,
  Megaphone,
} from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Update } from '@/types/updates';
import { isSessionCancelled, type Wording, wordNotice } from '@contract/notice-wording';
import type { NoticeKind } from '@contract/notices';

import { Callout } from './callout';
import { Card } from './card';
import type { ChipLook } from './chip';
import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';

const CANCELLED: ChipLook = { icon: Ban, tone: 'danger' };
const CHANGED: ChipLook = { icon: CalendarClock, tone: 'waiting' };

const LOOKS: Record<NoticeKind, ChipLook> = {
  ActivityCancelled: CANCELLED,
  ActivityChanged: CHANGED,
  BookingCancelled: CANCELLED,
  CourseCancelled: CANCELLED,
  CourseChanged: CHANGED,
  EnrollmentRemoved: CANCELLED,
  Promoted: { icon: CircleCheck, tone: 'good' },
  MembershipApproved: { icon: IdCard, tone: 'good' },
  MembershipRejected: { icon: IdCard, tone: 'plain' },
  RenewalOpen: { icon: IdCard, tone: 'accent' },
  Reminder: { icon: Bell, tone: 'accent' },
  Message: { icon: Megaphone, tone: 'accent' },
  TicketReply: { icon: Mail, tone: 'accent' },
};

function useWording(update: Update): Wording & ChipLook {
  const voice = { ...useFormat(), t: useT() };
  return {
    ...wordNotice(update, voice),
    ...(isSessionCancelled(update) ? CANCELLED : LOOKS[update.kind]),
  };
}

export function UpdateRow({ update, onPress }: { update: Update; onPress(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { headline, subject, lines, icon, tone } = useWording(update);
  const { ink, fill } = TONES[tone];
  return (
    <Card onPress={onPress} style={[styles.row, !update.read && { borderColor: ink }]}>
      <Row>
        <View style={[styles.badge, { backgroundColor: fill }]}>
          <Glyph icon={icon} color={ink} />
        </View>
        <Column gap="xxs" style={styles.body}>
          <Text type={subject ? 'label' : 'strong'} color={subject ? ink : COLORS.text}>
            {headline}
          </Text>
          {subject !== undefined && <Text type="strong">{subject}</Text>}
        </Column>
        <Glyph icon={ChevronRight} color={COLORS.quiet} />
      </Row>
      {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
      <Row wrap>
        {!update.read && (
          <View style={styles.new}>
            <Text type="label" color={COLORS.onAccent}>
              {t('isNew')}
            </Text>
          </View>
        )}
        <Text type="small" color={COLORS.quiet}>
          {format.dayAndTime(update.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

/** An update on the screen of the activity or course that it is about. */
export function UpdateCallout({ update }: { update: Update }): ReactElement {
  const { headline, lines, icon, tone } = useWording(update);
  return (
    <Callout tone={tone} icon={icon} text={headline}>
      {lines.length > 0 && <Text selectable>{lines.join('\n')}</Text>}
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, padding: SPACE.md },
  body: { flex: 1 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.badge,
    height: SIZE.badge,
    borderRadius: RADIUS.round,
  },
  new: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm, backgroundColor: COLORS.accent },
});
