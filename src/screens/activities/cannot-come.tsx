import type { ReactElement } from 'react';

import { useCannotCome } from '@/api/activities';
import { WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { UserX } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import { type Activity, type Booking, isBookingClosed } from '@contract/activities';

import { LeaveAction } from '../listings/leave-action';
import { Book } from './book';

interface Props {
  activity: Activity;
  booking: Booking | undefined;
}

/** Frees her seat. She can take that back while a seat is free, and otherwise wait for one. */
export function CannotCome({ activity, booking }: Props): ReactElement {
  const now = useNow();
  const t = useT();
  const isOnline = useOnline();
  const write = useCannotCome(activity);
  if (!booking?.cannotCome) {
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
  const isFull = activity.status === 'Full' && !write.isPending;
  return (
    <>
      <Callout tone="waiting" icon={UserX} text={t('cannotComeSaid')} spoken>
        {isFull && <Text role="alert">{t('noSeatNow')}</Text>}
      </Callout>
      {isFull ? (
        !isBookingClosed(activity, now) && <Book activity={activity} />
      ) : (
        <>
          <ErrorCallout error={write.error?.code === 'FULL' && isOnline ? null : write.error} />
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
