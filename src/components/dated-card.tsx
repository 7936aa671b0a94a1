import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { scalable } from '@/device/platform';
import { useFormat } from '@/i18n/format';
import type { Instant } from '@contract/dates';

import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  /** Left out where a heading already gives the day. */
  day?: Instant;
  title: string;
  faded?: boolean;
  onPress(): void;
  children: ReactNode;
}

function DateLeaf({ day, faded }: { day: Instant; faded?: boolean }): ReactElement {
  const parts = useFormat().parts(day);
  const { ink, fill } = TONES[faded ? 'plain' : 'accent'];
  return (
    <View style={[styles.leaf, { backgroundColor: fill }]}>
      <Text type="label" color={ink}>
        {parts.weekday}
      </Text>
      <Text type="title" color={ink}>
        {String(parts.day)}
      </Text>
      <Text type="label" color={ink}>
        {parts.month}
      </Text>
    </View>
  );
}

/** Leads with the day, because she has only one a week. */
export function DatedCard({ day, title, faded, onPress, children }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row wrap gap="md" style={styles.top}>
        {day && <DateLeaf day={day} faded={faded} />}
        <Column gap="xs" style={styles.body}>
          <Text type="heading">{title}</Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  top: { alignItems: 'flex-start' },
  body: { flexGrow: 1, flexBasis: scalable(SIZE.textColumn) },
  leaf: {
    alignItems: 'center',
    minWidth: SIZE.dateLeaf,
    padding: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
});
