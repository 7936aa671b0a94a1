import type { ReactElement } from 'react';

import {
  Ban,
  CalendarClock,
  CircleAlert,
  CircleCheck,
  CircleDashed,
  CirclePlay,
  Clock,
  Hourglass,
  Lock,
  MessageCircle,
  Star,
  TriangleAlert,
  Users,
} from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { type TextKey, useT } from '@/i18n/translate';
import { isBeforeOpening, isBookingClosed, type OtherDate } from '@contract/activities';
import { type Course, courseStatus } from '@contract/courses';
import type { Instant } from '@contract/dates';
import type { MembershipStatus } from '@contract/membership';
import { isUpcoming } from '@contract/schedule';
import type { TicketSummary } from '@contract/support';

import { Chip, type ChipLook } from './chip';

const MEMBERSHIP: Record<MembershipStatus, ChipLook> = {
  None: { icon: CircleDashed, tone: 'plain' },
  Pending: { icon: Hourglass, tone: 'waiting' },
  Active: { icon: CircleCheck, tone: 'good' },
  Rejected: { icon: CircleAlert, tone: 'danger' },
  Expired: { icon: Clock, tone: 'plain' },
};

const TICKET: Record<TicketSummary['status'], ChipLook> = {
  Open: { icon: CircleDashed, tone: 'plain' },
  InProgress: { icon: Hourglass, tone: 'plain' },
  AwaitingUser: { icon: MessageCircle, tone: 'waiting' },
  Resolved: { icon: CircleCheck, tone: 'good' },
  Closed: { icon: Lock, tone: 'plain' },
};

export function MembershipChip({ status }: { status: MembershipStatus }): ReactElement {
  return <Chip {...MEMBERSHIP[status]} label={useT()(`membership${status}`)} />;
}

export function TicketStatusChip({ status }: Pick<TicketSummary, 'status'>): ReactElement {
  return <Chip {...TICKET[status]} label={useT()(`ticket${status}`)} />;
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
  return <Chip icon={Ban} tone="danger" label={useT()('cancelledByOrganiser')} />;
}

export function ChangedChip(): ReactElement {
  return <Chip icon={CalendarClock} tone="waiting" label={useT()('noticeChanged')} />;
}

type Obstacle = ChipLook & { text: TextKey; time?: Instant };

const CANCELLED: Obstacle = { icon: Ban, tone: 'danger', text: 'cancelledByOrganiser' };
const FULL: Obstacle = { icon: Users, tone: 'waiting', text: 'full' };
const UNDER_WAY: Obstacle = { icon: CirclePlay, tone: 'good', text: 'underWay' };

export interface Availability {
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
    if (isActivity ? listing.status === 'Cancelled' : listing.cancelled) return CANCELLED;
    if (isActivity && listing.startAt <= now && isUpcoming(listing, now)) return UNDER_WAY;
    if (isActivity ? isBookingClosed(listing, now) : courseStatus(listing, now) === 'Closed') {
      return { icon: Lock, tone: 'plain', text: isActivity ? 'bookingClosed' : 'enrollmentClosed' };
    }
    if (isActivity && isBeforeOpening(listing, now))
      return {
        icon: CalendarClock,
        tone: 'accent',
        text: 'bookingOpens',
        time: listing.bookingOpensAt,
      };
    return seatsLeft > 0 ? undefined : FULL;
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
