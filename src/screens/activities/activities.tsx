import { type ReactElement, useState } from 'react';

import { ALL_ACTIVITIES, isFiltered, useActivities, useActivityDays } from '@/api/activities';
import { periodOf } from '@/api/date-ranges';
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
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { hasSeat } from '@contract/schedule';

export function ActivitiesScreen(): ReactElement {
  const now = useNow();
  const t = useT();
  const schedule = useSchedule();
  const [chosen, setFilter] = useState(ALL_ACTIVITIES);
  const { from = now, to } = periodOf(chosen.range, now);
  // A day that was chosen yesterday is no longer there to let go of.
  const filter = to && to < now ? { ...chosen, range: ALL_ACTIVITIES.range } : chosen;
  // One that started earlier, and is still on, is under the first day shown.
  const dayOf = ({ startAt }: Activity): Instant => (startAt > from ? startAt : from);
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
