import type { ReactElement } from 'react';

import { useBook, useCancelBooking } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { Callout } from '@/components/callout';
import { OverlapWarning } from '@/components/overlap-warning';
import { PlaceCancelled } from '@/components/place-cancelled';
import { Text } from '@/components/text';
import { Clock } from '@/constants/icons';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import {
  type Activity,
  type Booking,
  canCancel,
  cancelDeadline,
  isBookingClosed,
} from '@contract/activities';
import { findClashes, hasSeat, isUpcoming, type ScheduleItem } from '@contract/schedule';

import { JoinAction } from '../listings/join-action';
import { LeaveAction } from '../listings/leave-action';

interface Props {
  activity: Activity;
}

function Book({ activity, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const isClosed = isBookingClosed(activity, now());
  const isFull = activity.status === 'Full';
  return (
    <JoinAction
      kind="activity"
      listing={activity}
      write={useBook(activity)}
      button={{
        label: t(isClosed ? 'bookingClosed' : isFull ? 'full' : 'book'),
        disabled: isClosed || isFull,
      }}
      title={t('bookTitle')}
      confirmLabel={t('bookConfirm')}
    >
      <Text type="strong">{activity.title}</Text>
      <Text>{`${format.span(activity)}\n${activity.venue}\n${format.fee(activity.fee, charity?.currency)}`}</Text>
      <OverlapWarning clashes={findClashes(schedule, [activity])} />
      {canCancel(activity, now()) ? (
        <Text>{t('cancelUntil', { time: format.dayAndTime(cancelDeadline(activity)) })}</Text>
      ) : (
        <Callout tone="waiting" text={t('lateBookingWarning')} />
      )}
    </JoinAction>
  );
}

function Booked({ activity, booking }: Props & { booking: Booking | undefined }): ReactElement {
  const t = useT();
  const cancel = useCancelBooking(activity.id);
  const isCancellable = canCancel(activity, now());
  return (
    <>
      <Callout tone="good" text={t('youAreBooked')} spoken>
        {!isCancellable && now() < activity.startAt && <Text>{t('tooLateToCancel')}</Text>}
      </Callout>
      {isCancellable && (
        <LeaveAction
          place={booking}
          write={cancel}
          label={t('cancelBooking')}
          title={t('cancelTitle')}
          confirmLabel={t('cancelConfirm')}
        >
          <Text type="strong">{activity.title}</Text>
        </LeaveAction>
      )}
    </>
  );
}

export function BookingActions({ activity }: Props): ReactElement {
  const t = useT();
  const { data: schedule = [], places } = useSchedule();
  if (!isUpcoming(activity, now())) return <Callout tone="plain" icon={Clock} text={t('isOver')} />;
  if (hasSeat(schedule, activity.id)) {
    const booking = places.activities.find(({ id }) => id === activity.id)?.myBooking ?? undefined;
    // The key drops a "too late" once staff have moved it.
    return <Booked key={activity.startAt} activity={activity} booking={booking} />;
  }
  return (
    <>
      {schedule.some(({ activityId }) => activityId === activity.id) && (
        <PlaceCancelled kind="Activity" />
      )}
      <Book activity={activity} schedule={schedule} />
    </>
  );
}
