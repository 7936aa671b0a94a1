import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DATE_RANGES, type DateRange } from '@/constants/app';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { startOfDay } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { PlainDate } from '@contract/dates';

import { Filter } from '../basics/filter';
import { Row } from '../basics/layout';
import { Strip } from '../basics/strip';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

interface Props {
  days: PlainDate[];
  /** A range, or one of the days. */
  value: DateRange | PlainDate;
  onChange(value: DateRange | PlainDate): void;
}

function Day({
  date,
  isChosen,
  onPress,
}: {
  date: PlainDate;
  isChosen: boolean;
  onPress(): void;
}): ReactElement {
  const now = useNow();
  const format = useFormat();
  const { weekday, day, month, year } = format.parts(startOfDay(date));
  const [ink, quiet] = isChosen ? [COLORS.onAccent, COLORS.onAccent] : [COLORS.text, COLORS.quiet];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={format.weekday(date)}
      onPress={onPress}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <Text type="tab" color={quiet}>
        {weekday}
      </Text>
      <Text type="heading" color={ink}>
        {String(day)}
      </Text>
      <Text type="tab" color={quiet}>
        {year === format.parts(now).year ? month : `${month} ${year}`}
      </Text>
    </Touchable>
  );
}

/** The date ranges, and beside them each day that has something on. A second tap on a day lets go of it. */
export function DateStrip({ days, value, onChange }: Props): ReactElement {
  const t = useT();
  const range = DATE_RANGES.find((each) => each === value);
  return (
    <Strip>
      <Filter
        label={t('date')}
        options={DATE_RANGES}
        labelOf={t}
        value={range}
        onChange={onChange}
      />
      {days.length > 0 && (
        <Row role="radiogroup" aria-label={t('day')}>
          {days.map((date) => (
            <Day
              key={date}
              date={date}
              isChosen={date === value}
              onPress={() => onChange(date === value ? 'anyDate' : date)}
            />
          ))}
        </Row>
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    minWidth: SIZE.dateLeaf,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  chosen: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
