import type { ReactElement } from 'react';

import { COLORS, SPACE } from '@/constants/theme';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { daysBetween, type Instant } from '@contract/dates';

import { Row } from '../basics/layout';
import { Heading, Text } from '../basics/text';

/** Heads a list's row if its day is not that of the row before. */
export function DayHeading({
  day,
  previous,
}: {
  day: Instant;
  previous: Instant | undefined;
}): ReactElement | null {
  const now = useNow();
  const format = useFormat();
  if (previous && localDate(previous) === localDate(day)) return null;
  const daysAhead = daysBetween(localDate(now), localDate(day));
  return (
    <Row wrap style={{ paddingTop: previous ? SPACE.sm : 0, rowGap: 0 }}>
      <Heading>{format.day(day)}</Heading>
      {(daysAhead === 0 || daysAhead === 1) && (
        <Text type="label" color={COLORS.accent}>
          {format.distance(day)}
        </Text>
      )}
    </Row>
  );
}
