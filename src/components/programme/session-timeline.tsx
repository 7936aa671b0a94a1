import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { CourseSession } from '@contract/courses';
import { isUpcoming } from '@contract/schedule';

import { Column, Row } from '../basics/layout';
import { CancelledChip } from '../basics/status-chips';
import { Text } from '../basics/text';
import { AttendanceMark } from './attendance-mark';

/** A session's hours and venue are given where they differ from the one before, so that a change stands out. */
export function SessionTimeline({
  sessions,
  attended,
}: {
  sessions: CourseSession[];
  attended?: string[];
}): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const next = sessions.find((session) => !session.cancelled && isUpcoming(session, now));
  const placeOf = (session: CourseSession | undefined): string | undefined =>
    session && `${format.hours(session)} ${session.venue}`;
  return (
    <View role="list">
      {sessions.map((session, index) => {
        const isHeld = !session.cancelled && !isUpcoming(session, now);
        const isNext = session === next;
        return (
          <Row key={session.id} role="listitem" gap="md" style={styles.row}>
            <View style={styles.rail}>
              <View style={[styles.dot, isHeld && styles.held, isNext && styles.next]} />
              {index < sessions.length - 1 && <View style={[styles.line, isHeld && styles.held]} />}
            </View>
            <Column gap="xxs" style={styles.body}>
              <Row wrap>
                <Text
                  type={isNext ? 'strong' : 'body'}
                  color={isHeld || session.cancelled ? COLORS.quiet : COLORS.text}
                >
                  {format.day(session.startAt)}
                </Text>
                {isNext && (
                  <Text type="label" color={COLORS.accent}>
                    {t('nextSession')}
                  </Text>
                )}
                {session.cancelled ? (
                  <CancelledChip />
                ) : (
                  <AttendanceMark attended={attended?.includes(session.id)} />
                )}
              </Row>
              {(isNext || placeOf(session) !== placeOf(sessions[index - 1])) && (
                <>
                  <Text type="small" color={COLORS.quiet}>
                    {format.hours(session)}
                  </Text>
                  <Text type="small" color={COLORS.quiet}>
                    {session.venue}
                  </Text>
                </>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.strongLine,
    borderColor: COLORS.fieldLine,
    backgroundColor: COLORS.card,
  },
  held: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  next: { borderWidth: SIZE.bar, borderColor: COLORS.accent },
  line: { flexGrow: 1, width: SIZE.strongLine, backgroundColor: COLORS.line },
  body: { flex: 1, paddingBottom: SPACE.md },
});
