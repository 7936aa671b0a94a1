import type { ReactElement } from 'react';

import { useBook, useCancelBooking } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { Callout } from '@/components/callout';
import { OverlapWarning } from '@/components/overlap-warning';
import { Text } from '@/components/text';
import { COLORS } from '@/constants/theme';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import { type Activity, canCancel, cancelDeadline, isBookingClosed } from '@contract/activities';
import { isCancelled } from '@contract/listings';
import { findClashes, type ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { JoinAction } from '../listings/join-action';
import { LeaveAction } from '../listings/leave-action';

interface Props {
  activity: Activity;
}

export function Book({ activity, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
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
      <Text type="strong">{translated(activity, useLanguage()).title}</Text>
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

export function CancelBooking({ activity }: Props): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const cancel = useCancelBooking(activity.id);
  const booking = useSchedule().places.activities.find(({ id }) => id === activity.id)?.myBooking;
  if (now() >= activity.startAt || isCancelled(activity)) return null;
  if (!canCancel(activity, now()))
    return (
      <Text color={COLORS.quiet} centered>
        {t('tooLateToCancel')}
      </Text>
    );
  return (
    <LeaveAction
      place={booking ?? undefined}
      write={cancel}
      label={t('cancelBooking')}
      title={t('cancelTitle')}
      confirmLabel={t('cancelConfirm')}
    >
      <Text type="strong">{translated(activity, language).title}</Text>
    </LeaveAction>
  );
}
