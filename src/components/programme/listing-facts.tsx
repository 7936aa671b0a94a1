import { type ReactElement, use } from 'react';

import { MAP_SEARCH_URL } from '@/constants/app';
import { Hourglass, MapPin, Star, Users, Wallet } from '@/constants/icons';
import { NO_BREAK_SPACE } from '@/constants/languages';
import { useNow } from '@/device/clock';
import { openOutside } from '@/device/platform';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import type { Course } from '@contract/courses';

import { Button } from '../basics/button';
import { BriefFact, LeadFact } from '../basics/fact';
import { AvailabilityChip, availabilityOf, MembersOnlyChip } from '../basics/status-chips';
import { CurrentCharity } from '../frames/current-charity';

/** `onMap` is the name that a map knows it by. A floor's number never wraps alone. */
export function VenueFact({
  venue,
  onMap = venue,
}: {
  venue: string;
  onMap?: string;
}): ReactElement {
  const t = useT();
  const openMap = (): void => openOutside(MAP_SEARCH_URL + encodeURIComponent(onMap));
  return (
    <LeadFact icon={MapPin} action={<Button look="link" label={t('map')} onPress={openMap} />}>
      {venue.replace(/ (?=\d+$)/, NO_BREAK_SPACE)}
    </LeadFact>
  );
}

/** What it costs, and who may join. */
export function ListingFacts({ listing }: { listing: Activity | Course }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [closesAt, closesLabel] =
    'bookingClosesAt' in listing
      ? [listing.bookingClosesAt, t('bookBy')]
      : [listing.enrollClosesAt, t('enrollBy')];
  return (
    <>
      <LeadFact icon={Wallet} detail={listing.fee > 0 ? t('payAtVenue') : undefined}>
        {format.price(listing.fee, use(CurrentCharity)?.currency)}
      </LeadFact>
      <LeadFact
        icon={listing.membersOnly ? Star : Users}
        detail={`${t('capacity')}: ${listing.capacity}`}
      >
        {t(listing.membersOnly ? 'membersOnly' : 'everyone')}
      </LeadFact>
      {closesAt < listing.startAt && (
        <LeadFact icon={Hourglass} detail={format.dayAndTime(closesAt)}>
          {closesLabel}
        </LeadFact>
      )}
    </>
  );
}

/** A course card's last line: the fee, and the seats left or why none can be taken. */
export function CardFacts({
  listing,
  hidesSeats,
}: {
  listing: Course;
  hidesSeats?: boolean;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const availability = availabilityOf(listing, useNow());
  return (
    <>
      <BriefFact icon={Wallet} isSmall>
        {format.price(listing.fee, use(CurrentCharity)?.currency)}
      </BriefFact>
      {hidesSeats ? null : availability.obstacle ? (
        <AvailabilityChip {...availability} />
      ) : (
        <BriefFact icon={Users} isSmall>
          {t('seatsLeft', { count: availability.seatsLeft })}
        </BriefFact>
      )}
      {listing.membersOnly && <MembersOnlyChip />}
    </>
  );
}
