import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CalendarDays, Clock, MapPin } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScheduleItem } from '@contract/schedule';

import { Button } from './button';
import { DatedCard } from './dated-card';
import { EmptyState } from './empty-state';
import { BriefFact } from './fact';
import { Row } from './layout';
import { CancelledChip } from './status-chips';

export function scheduleKey({ activityId, courseId, startAt, venue }: ScheduleItem): string {
  return [activityId, courseId, startAt, venue].join();
}

export function ScheduleCard({
  item,
  showsDay,
}: {
  item: ScheduleItem;
  showsDay?: boolean;
}): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const open = (): void => {
    if (item.activityId) navigation.navigate('Activity', { id: item.activityId });
    else if (item.courseId) navigation.navigate('Course', { id: item.courseId });
  };
  return (
    <DatedCard
      day={showsDay ? item.startAt : undefined}
      title={item.title}
      faded={item.cancelledByOrganiser}
      onPress={open}
    >
      {item.cancelledByOrganiser && (
        <Row>
          <CancelledChip />
        </Row>
      )}
      <BriefFact icon={Clock}>{format.hours(item)}</BriefFact>
      <BriefFact icon={MapPin}>{item.venue}</BriefFact>
    </DatedCard>
  );
}

export function NothingBooked(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <EmptyState icon={CalendarDays} text={t('nothingBooked')}>
      <Button
        look="outline"
        label={t('findActivities')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Activities' })}
      />
    </EmptyState>
  );
}
