import type { ReactElement } from 'react';

import {
  Ban,
  CalendarClock,
  CircleAlert,
  CircleCheck,
  CircleDashed,
  Clock,
  Hourglass,
  Lock,
  MessageCircle,
  Star,
  TriangleAlert,
  Users,
} from '@/constants/icons';
import { now } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { type Activity, isBookingClosed } from '@contract/activities';
import { type Course, courseStatus } from '@contract/courses';
import type { MembershipStatus } from '@contract/membership';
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

export function TicketChips({ ticket }: { ticket: TicketSummary }): ReactElement {
  const t = useT();
  return (
    <>
      <Chip {...TICKET[ticket.status]} label={t(`ticket${ticket.status}`)} />
      {ticket.urgency === 'Urgent' && (
        <Chip icon={TriangleAlert} tone="danger" label={t('urgencyUrgent')} />
      )}
    </>
  );
}

export function MembersOnlyChip(): ReactElement {
  return <Chip icon={Star} tone="accent" label={useT()('membersOnly')} />;
}

export function CancelledChip(): ReactElement {
  return <Chip icon={Ban} tone="danger" label={useT()('cancelledByOrganiser')} />;
}

export function ChangedChip(): ReactElement {
  return <Chip icon={CalendarClock} tone="waiting" label={useT()('noticeChanged')} />;
}

function SeatsChip({ left }: { left: number }): ReactElement {
  const t = useT();
  if (left <= 0) return <Chip icon={Users} tone="waiting" label={t('full')} />;
  return <Chip icon={Users} tone="plain" label={t('seatsLeft', { count: left })} />;
}

export function ActivityChip({ activity }: { activity: Activity }): ReactElement {
  const t = useT();
  if (activity.status === 'Cancelled') return <CancelledChip />;
  if (isBookingClosed(activity, now()))
    return <Chip icon={Lock} tone="plain" label={t('bookingClosed')} />;
  return <SeatsChip left={activity.capacity - activity.bookedCount} />;
}

export function CourseChip({ course }: { course: Course }): ReactElement {
  const t = useT();
  if (course.cancelled) return <CancelledChip />;
  if (courseStatus(course, now()) === 'Closed') {
    return <Chip icon={Lock} tone="plain" label={t('enrollmentClosed')} />;
  }
  return <SeatsChip left={course.capacity - course.enrolledCount} />;
}
