import type { ReactElement } from 'react';

import { bookingIn, useActivity } from '@/api/activities';
import { useSchedule } from '@/api/schedule';
import { LeadFact } from '@/components/basics/fact';
import { VenueFact } from '@/components/programme/listing-facts';
import { CalendarDays } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { hasSeat } from '@contract/schedule';

import { ListingScreen } from '../listings/listing-screen';
import { Book, CancelBooking, CannotCome, hasWordOnComing } from './booking-actions';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const now = useNow();
  const format = useFormat();
  const { id } = route.params;
  const remote = useActivity(id);
  const { data: schedule = [], places } = useSchedule();
  const isBooked = hasSeat(schedule, id);
  return (
    <ListingScreen
      kind="activity"
      remote={remote}
      footer={
        remote.data &&
        (isBooked ? (
          hasWordOnComing(remote.data, bookingIn(places, id), now) && (
            <CannotCome activity={remote.data} />
          )
        ) : (
          <Book activity={remote.data} schedule={schedule} />
        ))
      }
      whenAndWhere={(activity) => (
        <>
          <LeadFact icon={CalendarDays} detail={format.hours(activity)}>
            {format.day(activity.startAt)}
          </LeadFact>
          <VenueFact venue={activity.venue} />
        </>
      )}
      // The key drops a "too late" once staff have moved it.
      rest={(activity) => isBooked && <CancelBooking key={activity.startAt} activity={activity} />}
    />
  );
}
