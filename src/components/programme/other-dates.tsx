import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { OTHER_DATES_SHOWN } from '@/constants/app';
import { CalendarDays } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { OtherDate } from '@contract/activities';

import { Button } from '../basics/button';
import { Column, Row } from '../basics/layout';
import { LinkRow } from '../basics/link-row';
import { AvailabilityChip, availabilityOf } from '../basics/status-chips';
import { Heading, Text } from '../basics/text';
import { hasPlaceChip, type HerPlace, PlaceChip } from './place-chip';

interface Props {
  dates: OtherDate[];
  placeAt(activityId: string): HerPlace;
}

/** The other days on which an activity is held, each with her place or its seats. */
export function OtherDates({ dates, placeAt }: Props): ReactElement | null {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  if (dates.length === 0) return null;
  const shown = showsAll ? dates : dates.slice(0, OTHER_DATES_SHOWN);
  return (
    <Column gap="sm">
      <Heading>{t('otherDates')}</Heading>
      {shown.map((date) => (
        <LinkRow
          key={date.id}
          icon={CalendarDays}
          label={format.day(date.startAt)}
          onPress={() => navigation.navigate('Activity', { id: date.id })}
        >
          <Text type="small" color={COLORS.quiet}>
            {format.hours(date)}
          </Text>
          <Row style={{ width: '100%' }}>
            {hasPlaceChip(placeAt(date.id)) ? (
              <PlaceChip {...placeAt(date.id)} />
            ) : (
              <AvailabilityChip {...availabilityOf(date, now)} isSlim />
            )}
          </Row>
        </LinkRow>
      ))}
      {shown.length < dates.length && (
        <Button look="link" label={t('showMore')} onPress={() => setShowsAll(true)} />
      )}
    </Column>
  );
}
