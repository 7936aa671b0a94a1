import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import type { CourseSession } from '@contract/courses';
import { isUpcoming } from '@contract/schedule';

import { Column } from '../basics/layout';
import { Text } from '../basics/text';

/** Nothing until the first session has been held. */
export function CourseProgress({
  sessions = [],
  attended = [],
}: {
  /** The ids of those that she came to. */
  attended?: string[];
  sessions?: CourseSession[];
}): ReactElement | null {
  const now = useNow();
  const t = useT();
  const all = sessions.filter(({ cancelled }) => !cancelled);
  const held = all.filter((session) => !isUpcoming(session, now)).length;
  if (held === 0) return null;
  return (
    <Column gap="xs" style={styles.whole}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * held) / all.length}%` }]} />
      </View>
      <Text type="small" color={COLORS.quiet}>
        {t('sessionsHeld', { held, all: all.length })}
      </Text>
      {attended.length > 0 && (
        <Text type="label">{t('sessionsAttended', { count: attended.length })}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%', paddingTop: SPACE.xs },
  track: { height: SIZE.bar, borderRadius: RADIUS.round, backgroundColor: COLORS.disabled },
  done: { height: SIZE.bar, borderRadius: RADIUS.round, backgroundColor: COLORS.accent },
});
