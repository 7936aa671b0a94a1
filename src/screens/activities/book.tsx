import { type ReactElement, useEffect, useState } from 'react';

import { useBook } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { OverlapWarning } from '@/components/programme/overlap-warning';
import { CalendarClock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import {
  type Activity,
  canCancel,
  cancelDeadline,
  isBeforeOpening,
  isBookingClosed,
} from '@contract/activities';
import { findClashes } from '@contract/schedule';
import { translated } from '@contract/translations';

import { JoinAction } from '../listings/join-action';

/** Book or, when it is full, Join the waitlist. */
export function Book({ activity }: { activity: Activity }): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const { data: schedule = [] } = useSchedule();
  const isClosed = isBookingClosed(activity, now);
  const opensAt = isBeforeOpening(activity, now) && activity.bookingOpensAt;
  const isFull = activity.status === 'Full';
  // Settled as the dialog opens, so that her yes is always to the question that she read.
  const [isForWaitlist, setForWaitlist] = useState(false);
  const write = useBook(activity, isForWaitlist);
  const { error, reset } = write;
  // Once the screen says when it opens, the refusal goes, or it would still be there at that time.
  useEffect(() => void (opensAt && error?.code === 'NOT_OPEN' && reset()), [opensAt, error, reset]);
  return (
    <>
      {opensAt && (
        <Callout
          tone="accent"
          icon={CalendarClock}
          text={t('bookingOpens', { time: format.dayAndTime(opensAt) })}
        />
      )}
      {error?.code === 'NOT_ALLOWED' && !isFull && !isClosed && (
        <Callout tone="good" text={t('seatIsFree')} spoken />
      )}
      <JoinAction
        kind="activity"
        listing={activity}
        write={write}
        button={{
          label: t(isClosed ? 'bookingClosed' : isFull ? 'joinWaitlist' : 'book'),
          disabled: isClosed || Boolean(opensAt),
        }}
        onAsk={() => setForWaitlist(isFull)}
        title={t(isForWaitlist ? 'joinWaitlistTitle' : 'bookTitle')}
        confirmLabel={t(isForWaitlist ? 'joinWaitlistConfirm' : 'bookConfirm')}
      >
        <Text type="strong">{translated(activity, useLanguage()).title}</Text>
        <Text>{`${format.span(activity)}\n${activity.venue}\n${format.fee(activity.fee, charity?.currency)}`}</Text>
        <OverlapWarning clashes={findClashes(schedule, [activity])} />
        {isForWaitlist ? (
          <Text>{t('joinWaitlistBody')}</Text>
        ) : canCancel(activity, now) ? (
          <Text>{t('cancelUntil', { time: format.dayAndTime(cancelDeadline(activity)) })}</Text>
        ) : (
          <Callout tone="waiting" text={t('lateBookingWarning')} />
        )}
      </JoinAction>
    </>
  );
}
