import type { ReactElement } from 'react';

import { useActivity } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Fact } from '@/components/fact';
import { Row } from '@/components/layout';
import { ListingFacts } from '@/components/listing-facts';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { ActivityChip } from '@/components/status-chips';
import { Text } from '@/components/text';
import { CalendarDays, Hourglass, MapPin, Tag } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';

import { ListingUpdates } from '../notices/listing-updates';
import { BookingActions } from './booking-actions';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const remote = useActivity(route.params.id);
  const known = remote.data;
  return (
    <Screen
      hasBack
      title={known?.title ?? t('activity')}
      onRefresh={remote.refetch}
      footer={known && known.status !== 'Cancelled' && <BookingActions activity={known} />}
    >
      <Loaded remote={remote}>
        {(activity) => (
          <>
            <ListingUpdates id={activity.id} />
            <Row wrap gap="xs">
              <ActivityChip activity={activity} />
              <Chip icon={Tag} tone="plain" label={activity.category} />
            </Row>
            {activity.description !== '' && <Text>{activity.description}</Text>}
            <Card>
              <Fact icon={CalendarDays} label={t('when')}>
                {format.span(activity)}
              </Fact>
              <Fact icon={MapPin} label={t('venue')}>
                {activity.venue}
              </Fact>
              <ListingFacts listing={activity} currency={charity?.currency} />
              {activity.bookingClosesAt < activity.startAt && (
                <Fact icon={Hourglass} label={t('bookBy')}>
                  {format.dayAndTime(activity.bookingClosesAt)}
                </Fact>
              )}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
