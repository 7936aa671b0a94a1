import type { ReactElement } from 'react';

import { ALL_ACTIVITIES, useActivities } from '@/api/activities';
import { Column } from '@/components/basics/layout';
import { availabilityOf } from '@/components/basics/status-chips';
import { Heading } from '@/components/basics/text';
import { ActivityRow } from '@/components/programme/activity-row';
import { HOME_SUGGESTIONS } from '@/constants/app';
import { SUGGESTIONS_FRESH_MS } from '@/constants/timing';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { findClashes, type ScheduleItem } from '@contract/schedule';

interface Props {
  /** Until it is known nothing shows, but the programme is already on its way. */
  schedule?: ScheduleItem[];
  isMember: boolean;
}

/** A few that she could book now: with a seat, at a time when she is free, and no two alike. */
export function Suggestions({ schedule, isMember }: Props): ReactElement | null {
  const now = useNow();
  const t = useT();
  const open = (useActivities(ALL_ACTIVITIES, SUGGESTIONS_FRESH_MS).data ?? []).filter(
    (activity) =>
      schedule &&
      !availabilityOf(activity, now).obstacle &&
      (isMember || !activity.membersOnly) &&
      !schedule.some(({ activityId }) => activityId === activity.id) &&
      findClashes(schedule, [activity]).length === 0,
  );
  const chosen = open
    .filter((activity) => activity === open.find(({ title }) => title === activity.title))
    .slice(0, HOME_SUGGESTIONS);
  if (chosen.length === 0) return null;
  return (
    <Column gap="sm">
      <Heading>{t('seatsToTake')}</Heading>
      {chosen.map((activity) => (
        <ActivityRow key={activity.id} activity={activity} />
      ))}
    </Column>
  );
}
