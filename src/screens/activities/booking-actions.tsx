import { type ReactElement, useState } from 'react';

import { type KnownActivity, useBook, useCancelBooking } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { WriteButton } from '@/components/button';
import { Callout, ErrorCallout } from '@/components/callout';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { MembersOnlyCallout } from '@/components/members-only-callout';
import { OverlapWarning } from '@/components/overlap-warning';
import { CancelledChip } from '@/components/status-chips';
import { Text } from '@/components/text';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import { canCancel, cancelDeadline, isBookingClosed } from '@contract/activities';
import { findClashes, hasSeat, type ScheduleItem } from '@contract/schedule';

import { useEntryGate } from '../membership/use-entry-gate';

interface Props {
  activity: KnownActivity;
}

function Book({ activity, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const gate = useEntryGate(activity.membersOnly);
  const book = useBook(activity);
  const [isAsking, setAsking] = useState(false);
  const isClosed = isBookingClosed(activity, now());
  const isFull = activity.status === 'Full';
  const wasRemoved = schedule.some(
    (item) => item.activityId === activity.id && item.cancelledByOrganiser,
  );

  if (gate.showsMembersOnly) return <MembersOnlyCallout />;
  return (
    <>
      {wasRemoved && <CancelledChip />}
      <ErrorCallout error={book.error} />
      <WriteButton
        label={t(isClosed ? 'bookingClosed' : isFull ? 'full' : 'book')}
        disabled={isClosed || isFull}
        busy={book.isPending}
        onPress={() => gate.pass(() => setAsking(true))}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('bookTitle')}
          confirmLabel={t('bookConfirm')}
          onConfirm={() => book.mutate(undefined, { onError: gate.onRefusal })}
          onClose={() => setAsking(false)}
        >
          <Text type="strong">{activity.title}</Text>
          <Text>{`${format.span(activity)}\n${format.fee(activity.fee, charity?.currency)}`}</Text>
          <OverlapWarning clashes={findClashes(schedule, [activity])} />
          {canCancel(activity, now()) ? (
            <Text>{t('cancelUntil', { time: format.dayAndTime(cancelDeadline(activity)) })}</Text>
          ) : (
            <Callout tone="waiting" text={t('lateBookingWarning')} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

function Booked({ activity }: Props): ReactElement {
  const t = useT();
  const cancel = useCancelBooking(activity);
  const [isAsking, setAsking] = useState(false);
  const isCancellable = canCancel(activity, now());
  return (
    <>
      <Callout tone="good" text={t('youAreBooked')} spoken>
        {!isCancellable && <Text>{t('tooLateToCancel')}</Text>}
      </Callout>
      <ErrorCallout error={cancel.error} />
      {isCancellable && (
        <WriteButton
          look="outline"
          label={t('cancelBooking')}
          disabled={!activity.myBooking}
          busy={cancel.isPending}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('cancelTitle')}
          confirmLabel={t('cancelConfirm')}
          onConfirm={cancel.mutate}
          onClose={() => setAsking(false)}
          destructive
        >
          <Text type="strong">{activity.title}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function BookingActions({ activity }: Props): ReactElement {
  const { data: schedule = [] } = useSchedule();
  const isBooked =
    activity.myBooking === undefined ? hasSeat(schedule, activity.id) : activity.myBooking !== null;
  return isBooked ? (
    <Booked activity={activity} />
  ) : (
    <Book activity={activity} schedule={schedule} />
  );
}
