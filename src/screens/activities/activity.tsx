import type { ReactElement, ReactNode } from 'react';

import { activityIn, useActivity, useOtherDates } from '@/api/activities';
import { usePlacesAround } from '@/api/past';
import { Button } from '@/components/basics/button';
import { LeadFact } from '@/components/basics/fact';
import { availabilityOf } from '@/components/basics/status-chips';
import { VenueFact } from '@/components/programme/listing-facts';
import { OtherDates } from '@/components/programme/other-dates';
import { hasPlaceChip, type HerPlace } from '@/components/programme/place-chip';
import { CalendarDays } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import type { Activity } from '@contract/activities';
import { hasSeat } from '@contract/schedule';

import { ListingScreen } from '../listings/listing-screen';
import { Book } from './book';
import { CannotCome } from './cannot-come';
import { CancelBooking, GiveBack, LeaveWaitlist } from './leaving';
import { type NextStep, nextStep } from './next-step';

function actionFor(step: NextStep, activity: Activity, { place }: HerPlace): ReactNode {
  const booking = place?.myBooking ?? undefined;
  switch (step) {
    case 'book':
      return <Book activity={activity} />;
    case 'giveBack':
      return <GiveBack activity={activity} booking={booking} />;
    case 'cannotCome':
      return <CannotCome activity={activity} booking={booking} />;
    case 'leaveWaitlist':
      return place && <LeaveWaitlist place={place} />;
  }
}

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const remote = useActivity(route.params.id);
  const { data: schedule, places } = usePlacesAround(remote.data);
  const placeAt = (id: string): HerPlace => ({
    isBooked: hasSeat(schedule, id),
    place: activityIn(places, id),
  });
  const hers = placeAt(route.params.id);
  const step = remote.data && nextStep(remote.data, hers, now);

  const dates = useOtherDates(remote.data);
  const notHers = dates.filter(({ id }) => !hasPlaceChip(placeAt(id)));
  const again = notHers.find((date) => !availabilityOf(date, now).obstacle) ?? notHers[0];
  return (
    <ListingScreen
      kind="activity"
      remote={remote}
      footer={remote.data && step && actionFor(step, remote.data, hers)}
      afterwards={
        hers.isBooked &&
        again && (
          <Button
            label={t('bookAgain')}
            onPress={() => navigation.navigate('Activity', { id: again.id })}
          />
        )
      }
      whenAndWhere={(activity) => (
        <>
          <LeadFact icon={CalendarDays} detail={format.hours(activity)}>
            {format.day(activity.startAt)}
          </LeadFact>
          <VenueFact venue={activity.venue} />
        </>
      )}
      rest={(activity) => (
        <>
          {hers.isBooked && step !== 'giveBack' && (
            // The key drops a "too late" once staff have moved it.
            <CancelBooking
              key={activity.startAt}
              activity={activity}
              booking={hers.place?.myBooking ?? undefined}
            />
          )}
          <OtherDates dates={dates} placeAt={placeAt} />
        </>
      )}
    />
  );
}
