import type { ReactElement } from 'react';

import { enrollmentIn } from '@/api/courses';
import { isAbout } from '@/api/notices';
import { mayOfferPush, turnPushOff, turnPushOn, usePush } from '@/api/push';
import { useSchedule } from '@/api/schedule';
import { PushOffer } from '@/components/push-offer';
import { UpdateCallout } from '@/components/update-row';
import { useT } from '@/i18n/translate';
import type { NoticeKind } from '@contract/notices';
import { hasSeat } from '@contract/schedule';

import { useSeen } from './use-seen';

/** These say more than the rest of the screen does, and so stay after she has read them. */
const LASTING: NoticeKind[] = ['Message', 'ActivityCancelled', 'CourseCancelled'];

/** The screen's footer says these, for as long as they hold. */
const IN_FOOTER: NoticeKind[] = ['BookingCancelled', 'EnrollmentRemoved'];

/** Leads the screen of an activity or course: what she has been told of it, and the offer of pushes. */
export function ListingUpdates({ id }: { id: string }): ReactElement {
  const t = useT();
  const push = usePush();
  const { data: schedule, places } = useSchedule();
  const notices = useSeen((notice) => isAbout(notice, id));
  const hasPlace = hasSeat(schedule, id) || Boolean(enrollmentIn(places, id)?.waitlistPos);
  return (
    <>
      {notices
        .filter(({ read, kind }) => (read ? LASTING.includes(kind) : !IN_FOOTER.includes(kind)))
        .map((notice) => (
          <UpdateCallout key={notice.id} update={notice} />
        ))}
      {hasPlace && notices.every(({ read }) => read) && mayOfferPush(push) && (
        <PushOffer onYes={() => void turnPushOn(t('updates'))} onNo={turnPushOff} />
      )}
    </>
  );
}
