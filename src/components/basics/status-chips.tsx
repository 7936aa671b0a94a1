import type { ReactElement } from 'react';

import { Star, TriangleAlert, Users } from '@/constants/icons';
import {
  CANCELLED_LOOK,
  MEMBERSHIP_LOOKS,
  NOTICE_LOOKS,
  OBSTACLE_LOOKS,
  type StatusLook,
  TICKET_LOOKS,
} from '@/constants/statuses';
import { useFormat } from '@/i18n/format';
import { type TextKey, useT } from '@/i18n/translate';
import { isBeforeOpening, isBookingClosed, type OtherDate } from '@contract/activities';
import { type Course, courseStatus } from '@contract/courses';
import type { Instant } from '@contract/dates';
import type { MembershipStatus } from '@contract/membership';
import { isUpcoming } from '@contract/schedule';
import type { TicketSummary } from '@contract/support';

import { Chip } from './chip';

export function MembershipChip({ status }: { status: MembershipStatus }): ReactElement {
  return <Chip {...MEMBERSHIP_LOOKS[status]} label={useT()(`membership${status}`)} />;
}

export function TicketStatusChip({
  status,
  isSlim,
}: Pick<TicketSummary, 'status'> & { isSlim?: boolean }): ReactElement {
  return <Chip {...TICKET_LOOKS[status]} label={useT()(`ticket${status}`)} isSlim={isSlim} />;
}

export function TicketChips({ ticket }: { ticket: TicketSummary }): ReactElement {
  const t = useT();
  return (
    <>
      <TicketStatusChip status={ticket.status} />
      {ticket.urgency === 'Urgent' && (
        <Chip icon={TriangleAlert} tone="danger" label={t('urgencyUrgent')} />
      )}
    </>
  );
}

export function MembersOnlyChip({ isSlim }: { isSlim?: boolean }): ReactElement {
  return <Chip icon={Star} tone="accent" label={useT()('membersOnly')} isSlim={isSlim} />;
}

export function CancelledChip(): ReactElement {
  return <Chip {...CANCELLED_LOOK} label={useT()('cancelledByOrganiser')} />;
}

export function ChangedChip(): ReactElement {
  return <Chip {...NOTICE_LOOKS.changed} label={useT()('noticeChanged')} />;
}

type Obstacle = StatusLook & { text: TextKey; time?: Instant };

interface Availability {
  /** Why no seat can be taken now, if that is so. */
  obstacle?: Obstacle;
  seatsLeft: number;
}

export function availabilityOf(listing: OtherDate | Course, now: Instant): Availability {
  const isActivity = 'bookedCount' in listing;
  // At the door, staff may let in more than there are seats.
  const seatsLeft = Math.max(
    0,
    listing.capacity - (isActivity ? listing.bookedCount : listing.enrolledCount),
  );
  const obstacle = (): Obstacle | undefined => {
    if (isActivity ? listing.status === 'Cancelled' : listing.cancelled)
      return { ...OBSTACLE_LOOKS.cancelled, text: 'cancelledByOrganiser' };
    if (isActivity && listing.startAt <= now && isUpcoming(listing, now))
      return { ...OBSTACLE_LOOKS.underWay, text: 'underWay' };
    if (isActivity ? isBookingClosed(listing, now) : courseStatus(listing, now) === 'Closed') {
      return { ...OBSTACLE_LOOKS.closed, text: isActivity ? 'bookingClosed' : 'enrollmentClosed' };
    }
    if (isActivity && isBeforeOpening(listing, now))
      return { ...OBSTACLE_LOOKS.notOpen, text: 'bookingOpens', time: listing.bookingOpensAt };
    return seatsLeft > 0 ? undefined : { ...OBSTACLE_LOOKS.full, text: 'full' };
  };
  return { obstacle: obstacle(), seatsLeft };
}

export function AvailabilityChip({
  obstacle,
  seatsLeft,
  isSlim,
}: Availability & { isSlim?: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const time = obstacle?.time ? format.dayAndTime(obstacle.time) : '';
  return obstacle ? (
    <Chip
      icon={obstacle.icon}
      tone={obstacle.tone}
      label={t(obstacle.text, { time })}
      isSlim={isSlim}
    />
  ) : (
    <Chip icon={Users} tone="plain" label={t('seatsLeft', { count: seatsLeft })} isSlim={isSlim} />
  );
}
