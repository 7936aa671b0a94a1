import type { ReactElement } from 'react';

import { inOrder } from '@/api/listings';
import { Column } from '@/components/basics/layout';
import { Heading } from '@/components/basics/text';
import { ActivityRow } from '@/components/programme/activity-row';
import { CourseCard } from '@/components/programme/course-card';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { isCancelled, isOver } from '@contract/listings';
import type { Places } from '@contract/schedule';

export function Waitlists({ places }: { places: Places }): ReactElement | null {
  const now = useNow();
  const t = useT();
  const waiting = inOrder([
    [
      ...places.activities.filter(({ myWaitlistPos }) => myWaitlistPos),
      ...places.courses.filter(({ myEnrollment }) => myEnrollment?.waitlistPos),
    ],
  ]).filter((listing) => !isCancelled(listing) && !isOver(listing, now));
  if (waiting.length === 0) return null;
  return (
    <Column gap="sm">
      <Heading>{t('waitingFor')}</Heading>
      {waiting.map((listing) =>
        'sessions' in listing ? (
          <CourseCard
            key={listing.id}
            course={listing}
            waitlistPos={listing.myEnrollment?.waitlistPos}
          />
        ) : (
          <ActivityRow key={listing.id} activity={listing} place={listing} />
        ),
      )}
    </Column>
  );
}
