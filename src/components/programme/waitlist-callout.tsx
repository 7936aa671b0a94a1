import type { ReactElement } from 'react';

import { Hourglass, Lock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { type Activity, isBookingClosed } from '@contract/activities';
import type { Course } from '@contract/courses';

import { Callout } from '../basics/callout';
import { Text } from '../basics/text';

/** Her place on the waitlist, and whether a seat can still come of it. */
export function WaitlistCallout({
  listing,
  position,
}: {
  listing: Activity | Course;
  position: number;
}): ReactElement {
  const now = useNow();
  const t = useT();
  if ('bookingClosesAt' in listing && isBookingClosed(listing, now))
    return <Callout tone="plain" icon={Lock} text={t('noSeatInTime')} spoken />;
  return (
    <Callout tone="waiting" icon={Hourglass} text={t('waitlisted', { position })} spoken>
      <Text>{t(now < listing.startAt ? 'waitlistNote' : 'beganWithoutYou')}</Text>
    </Callout>
  );
}
