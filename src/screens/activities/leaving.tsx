import type { ReactElement } from 'react';

import { useCancelBooking, useLeaveWaitlist } from '@/api/activities';
import { Text } from '@/components/basics/text';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useLanguage, useT } from '@/i18n/translate';
import { type Activity, type ActivityDetail, type Booking, canCancel } from '@contract/activities';
import { isCancelled } from '@contract/listings';
import { translated } from '@contract/translations';

import { LeaveAction } from '../listings/leave-action';

interface Props {
  activity: Activity;
  booking: Booking | undefined;
}

export function CancelBooking({ activity, booking }: Props): ReactElement | null {
  const now = useNow();
  const t = useT();
  const language = useLanguage();
  const cancel = useCancelBooking(activity.id);
  if (now >= activity.startAt || isCancelled(activity)) return null;
  if (!canCancel(activity, now))
    return booking?.cannotCome ? null : (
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

/** For a seat from the waitlist, in place of both Cancel booking and I can't come. */
export function GiveBack({ activity, booking }: Props): ReactElement {
  const t = useT();
  return (
    <LeaveAction
      look="outline"
      place={booking}
      write={useCancelBooking(activity.id)}
      label={t('giveBack')}
      title={t('giveBackTitle')}
      confirmLabel={t('giveBackConfirm')}
    >
      <Text>{t('cannotComeBody')}</Text>
    </LeaveAction>
  );
}

export function LeaveWaitlist({ place }: { place: ActivityDetail }): ReactElement {
  const t = useT();
  return (
    <LeaveAction
      place={place}
      write={useLeaveWaitlist(place.id)}
      label={t('leaveWaitlist')}
      title={t('leaveWaitlistTitle')}
      confirmLabel={t('leaveWaitlistConfirm')}
    >
      <Text>{t('withdrawBody')}</Text>
    </LeaveAction>
  );
}
