import { type ReactElement, useState } from 'react';

import { type ActivityFilter, useActivities } from '@/api/activities';
import { useCharity } from '@/api/charity';
import { useSchedule } from '@/api/schedule';
import { ActivityCard } from '@/components/activity-card';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Filter } from '@/components/filter';
import { Row } from '@/components/layout';
import { ListScreen } from '@/components/list-screen';
import { DATE_RANGES } from '@/constants/app';
import { CalendarDays } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import { hasSeat } from '@contract/schedule';

const NO_FILTER: ActivityFilter = { range: 'anyDate', category: '' };

export function ActivitiesScreen(): ReactElement {
  const t = useT();
  const charity = useCharity();
  const schedule = useSchedule();
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <ListScreen
      title={t('activities')}
      list={useActivities(filter)}
      controls={
        <Row wrap>
          <Filter
            label={t('date')}
            options={DATE_RANGES}
            labelOf={t}
            value={filter.range}
            onChange={(range) => setFilter({ ...filter, range })}
          />
          <Filter
            label={t('category')}
            options={['', ...(charity?.categories ?? [])]}
            labelOf={(category) => category || t('allCategories')}
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
        </Row>
      }
      empty={
        <EmptyState icon={CalendarDays} text={t('noActivities')}>
          {filter !== NO_FILTER && (
            <Button look="outline" label={t('clearFilters')} onPress={() => setFilter(NO_FILTER)} />
          )}
        </EmptyState>
      }
      keyOf={({ id }) => id}
      renderItem={(activity) => (
        <ActivityCard
          activity={activity}
          currency={charity?.currency}
          isBooked={hasSeat(schedule.data, activity.id)}
        />
      )}
    />
  );
}
