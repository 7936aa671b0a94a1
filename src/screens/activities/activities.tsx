import { type ReactElement, useState } from 'react';

import {
  activityIn,
  ALL_ACTIVITIES,
  isFiltered,
  useActivities,
  useActivityDays,
} from '@/api/activities';
import { periodOf } from '@/api/date-ranges';
import { useSchedule } from '@/api/schedule';
import { Button } from '@/components/basics/button';
import { EmptyState } from '@/components/basics/empty-state';
import { Column } from '@/components/basics/layout';
import { ListScreen } from '@/components/frames/list-screen';
import { ActivityRow } from '@/components/programme/activity-row';
import { CategoryChips } from '@/components/programme/category-chips';
import { DateStrip } from '@/components/programme/date-strip';
import { CalendarDays } from '@/constants/icons';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { hasSeat } from '@contract/schedule';

export function ActivitiesScreen(): ReactElement {
  const now = useNow();
  const t = useT();
  const schedule = useSchedule();
  const [chosen, setFilter] = useState(ALL_ACTIVITIES);
  const { to } = periodOf(chosen.range, now);
  // A day that was chosen yesterday is no longer there to let go of.
  const filter = to && to < now ? { ...chosen, range: ALL_ACTIVITIES.range } : chosen;
  const list = useActivities(filter);
  const days = useActivityDays();
  const startDays = list.data?.map(({ startAt }) => localDate(startAt)) ?? [];
  const joinsAbove = (index: number): boolean => startDays[index] === startDays[index - 1];
  return (
    <ListScreen
      title={t('activities')}
      list={list}
      controls={
        <Column gap="sm">
          <DateStrip
            days={days}
            value={filter.range}
            onChange={(range) => setFilter({ ...filter, range })}
          />
          <CategoryChips
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
        </Column>
      }
      empty={
        <EmptyState icon={CalendarDays} text={t('noActivities')}>
          {isFiltered(filter) && (
            <Button
              look="outline"
              label={t('clearFilters')}
              onPress={() => setFilter(ALL_ACTIVITIES)}
            />
          )}
        </EmptyState>
      }
      keyOf={({ id }) => id}
      joinsAbove={joinsAbove}
      renderItem={(activity, index) => (
        <ActivityRow
          activity={activity}
          isBooked={hasSeat(schedule.data, activity.id)}
          place={activityIn(schedule.places, activity.id)}
          joinsAbove={joinsAbove(index)}
          joinsBelow={joinsAbove(index + 1)}
        />
      )}
    />
  );
}
