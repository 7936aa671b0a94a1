import type { ReactElement } from 'react';

import { bookingIn, useBook, useCancelBooking, useCannotCome } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { OverlapWarning } from '@/components/programme/overlap-warning';
import { UserX } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import {
  type Activity,
  type Booking,
  canCancel,
  cancelDeadline,
  isBookingClosed,
} from '@contract/activities';
import type { Instant } from '@contract/dates';
import { isCancelled } from '@contract/listings';
import { findClashes, type ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { JoinAction } from '../listings/join-action';
import { LeaveAction } from '../listings/leave-action';

interface Props {
  activity: Activity;
}

export function Book({ activity, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const isClosed = isBookingClosed(activity, now);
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
      <Text type="strong">{translated(activity, useLanguage()).title}</Text>
      <Text>{`${format.span(activity)}\n${activity.venue}\n${format.fee(activity.fee, charity?.currency)}`}</Text>
      <OverlapWarning clashes={findClashes(schedule, [activity])} />
      {canCancel(activity, now) ? (
        <Text>{t('cancelUntil', { time: format.dayAndTime(cancelDeadline(activity)) })}</Text>
      ) : (
        <Callout tone="waiting" text={t('lateBookingWarning')} />
      )}
    </JoinAction>
  );
}

export function CancelBooking({ activity }: Props): ReactElement | null {
  const now = useNow();
  const t = useT();
  const language = useLanguage();
  const cancel = useCancelBooking(activity.id);
  const booking = bookingIn(useSchedule().places, activity.id);
  if (now >= activity.startAt || isCancelled(activity)) return null;
  if (!canCancel(activity, now))
    return (
      <Text color={COLORS.quiet} centered>
        {t('tooLateToCancel')}
      </Text>
    );
  return (
    <LeaveAction
      place={booking}
      write={cancel}
      label={t('cancelBooking')}
      title={t('cancelTitle')}
      confirmLabel={t('cancelConfirm')}
    >
      <Text type="strong">{translated(activity, language).title}</Text>
    </LeaveAction>
  );
}

/** Whether `CannotCome` has anything to ask or to say. */
export function hasWordOnComing(
  activity: Activity,
  booking: Booking | undefined,
  now: Instant,
): boolean {
  if (booking?.cannotCome || booking?.seatGiven) return true;
  return booking?.status !== 'Attended' && !canCancel(activity, now) && now < activity.startAt;
}

export function CannotCome({ activity }: Props): ReactElement {
  const t = useT();
  const booking = bookingIn(useSchedule().places, activity.id);
  const write = useCannotCome(activity);
  const isSeatGone = booking?.seatGiven && activity.status === 'Full';
  if (booking?.cannotCome) {
    return (
      <>
        <Callout
          tone="waiting"
          icon={UserX}
          text={t(isSeatGone ? 'seatGiven' : 'cannotComeSaid')}
          spoken
        />
        {!isSeatGone && (
          <>
            <ErrorCallout error={write.error} />
            <WriteButton
              look="outline"
              label={t('canCome')}
              busy={write.isPending}
              onPress={() => write.mutate(booking)}
            />
          </>
        )}
      </>
    );
  }
  if (booking?.seatGiven) return <Callout tone="waiting" icon={UserX} text={t('seatGiven')} />;
  return (
    <LeaveAction
      look="outline"
      place={booking}
      write={write}
      label={t('cannotCome')}
      title={t('cannotComeTitle')}
      confirmLabel={t('cannotComeConfirm')}
    >
      <Text>{t('cannotComeBody')}</Text>
    </LeaveAction>
  );
}
