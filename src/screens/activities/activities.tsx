import { type ReactElement, useState } from 'react';

import { ALL_ACTIVITIES, isFiltered, useActivities, useActivityDays } from '@/api/activities';
import { useSchedule } from '@/api/schedule';
import { Button } from '@/components/basics/button';
import { EmptyState } from '@/components/basics/empty-state';
import { Column } from '@/components/basics/layout';
import { ListScreen } from '@/components/frames/list-screen';
import { ActivityCard } from '@/components/programme/activity-card';
import { CategoryChips } from '@/components/programme/category-chips';
import { DateStrip } from '@/components/programme/date-strip';
import { DayHeading } from '@/components/programme/day-heading';
import { CalendarDays } from '@/constants/icons';
import { now } from '@/device/clock';
import { useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { hasSeat } from '@contract/schedule';

/** One that started on an earlier day, and is still on, is under today. */
function dayOf({ startAt }: Activity): Instant {
  return startAt > now() ? startAt : now();
}

export function ActivitiesScreen(): ReactElement {
  const t = useT();
  const schedule = useSchedule();
  const [filter, setFilter] = useState(ALL_ACTIVITIES);
  const list = useActivities(filter);
  const days = useActivityDays();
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
      renderItem={(activity, index) => {
        const previous = list.data?.[index - 1];
        return (
          <>
            <DayHeading day={dayOf(activity)} previous={previous && dayOf(previous)} />
            <ActivityCard activity={activity} isBooked={hasSeat(schedule.data, activity.id)} />
          </>
        );
      }}
    />
  );
}
