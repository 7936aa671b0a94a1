import type { ReactElement } from 'react';

import { CircleCheck, Hourglass, Lock, UserX } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { type ActivityDetail, isBookingClosed } from '@contract/activities';

import { Chip } from '../basics/chip';

export interface HerPlace {
  isBooked?: boolean;
  /** Her record of it. A schedule that release 0.1.0 saved has none. */
  place?: ActivityDetail;
}

export function hasPlaceChip({ isBooked, place }: HerPlace): boolean {
  return Boolean(isBooked || (place?.myWaitlistPos && place.status !== 'Cancelled'));
}

/** Where she stands with an activity, if `hasPlaceChip`. */
export function PlaceChip({ place }: HerPlace): ReactElement {
  const now = useNow();
  const t = useT();
  if (place?.myWaitlistPos) {
    return isBookingClosed(place, now) ? (
      <Chip isSlim icon={Lock} tone="plain" label={t('noSeatInTime')} />
    ) : (
      <Chip
        isSlim
        icon={Hourglass}
        tone="waiting"
        label={t('waitlisted', { position: place.myWaitlistPos })}
      />
    );
  }
  return place?.myBooking?.cannotCome ? (
    <Chip isSlim icon={UserX} tone="waiting" label={t('cannotCome')} />
  ) : (
    <Chip isSlim icon={CircleCheck} tone="good" label={t('booked')} />
  );
}
