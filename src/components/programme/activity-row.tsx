import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { SCRIPTS } from '@/constants/languages';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { scalable } from '@/device/platform';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import { daysBetween } from '@contract/dates';
import { translated } from '@contract/translations';

import { Card } from '../basics/card';
import { Column, Row } from '../basics/layout';
import { AvailabilityChip, availabilityOf, MembersOnlyChip } from '../basics/status-chips';
import { Text } from '../basics/text';
import { CurrentCharity } from '../frames/current-charity';
import { Thumbnail } from './cover';
import { hasPlaceChip, type HerPlace, PlaceChip } from './place-chip';

interface Props extends HerPlace {
  activity: Activity;
  /** The rows of one day make one card. */
  joinsAbove?: boolean;
  joinsBelow?: boolean;
}

/** An activity in three lines: what and how much, when, and where with its seats. Badges take a fourth. */
export function ActivityRow({ activity, joinsAbove, joinsBelow, ...hers }: Props): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { title } = translated(activity, useLanguage());
  const availability = availabilityOf(activity, now);
  const { obstacle, seatsLeft } = availability;
  const isFaded = activity.status === 'Cancelled';
  const timeColor = isFaded ? COLORS.quiet : COLORS.accent;
  const daysAhead = daysBetween(localDate(now), localDate(activity.startAt));
  const opensLater = obstacle?.time !== undefined;
  const chip = <AvailabilityChip {...availability} isSlim />;
  return (
    <Card
      onPress={() => navigation.navigate('Activity', { id: activity.id })}
      style={[styles.card, joinsAbove && styles.joinsAbove, joinsBelow && styles.joinsBelow]}
    >
      <Column gap="xxs" style={styles.picture}>
        <Thumbnail listing={activity} size="row" faded={isFaded} />
        {(daysAhead === 0 || daysAhead === 1) && !joinsAbove && (
          <Text type="stamp" color={timeColor}>
            {format.distance(activity.startAt)}
          </Text>
        )}
      </Column>
      <Column style={styles.body}>
        <Row wrap style={styles.top}>
          {/* One Tamil word can be wider than the room beside the fee, which then moves under it. */}
          <Text type="strong" style={!SCRIPTS.tamil.test(title) && styles.lead}>
            {title}
          </Text>
          <Text type="label">{format.price(activity.fee, use(CurrentCharity)?.currency)}</Text>
        </Row>
        <Row wrap style={styles.line}>
          <Text type="label" color={timeColor}>
            {format.day(activity.startAt)}
          </Text>
          <Text type="small" color={timeColor}>
            {format.hours(activity)}
          </Text>
        </Row>
        <Row wrap style={styles.facts}>
          <Text type="small" color={COLORS.quiet}>
            {activity.venue}
          </Text>
          {obstacle && !opensLater ? (
            chip
          ) : (
            <Text type="small" color={COLORS.quiet}>
              {t('seatsLeft', { count: seatsLeft })}
            </Text>
          )}
          {activity.membersOnly && <MembersOnlyChip isSlim />}
          {opensLater && chip}
          {hasPlaceChip(hers) && <PlaceChip {...hers} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.rowEdge,
  },
  joinsAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinsBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  picture: { alignItems: 'center' },
  body: { flexGrow: 1, flexBasis: scalable(SIZE.textColumn), gap: 0 },
  line: { alignItems: 'baseline', rowGap: SPACE.xxs },
  top: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  lead: { flexGrow: 1, flexBasis: scalable(SIZE.rowColumn) },
  facts: { justifyContent: 'space-between', rowGap: SPACE.xxs },
});
