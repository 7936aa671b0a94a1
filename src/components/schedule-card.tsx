import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CalendarDays, Clock, MapPin } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Plan } from '@/types/updates';
import type { ScheduleItem } from '@contract/schedule';

import { Button } from './button';
import { DatedCard } from './dated-card';
import { EmptyState } from './empty-state';
import { BriefFact } from './fact';
import { Row } from './layout';
import { CancelledChip, ChangedChip } from './status-chips';
import { Text } from './text';

export function scheduleKey({ activityId, courseId, startAt, venue }: ScheduleItem): string {
  return [activityId, courseId, startAt, venue].join();
}

export function ScheduleCard({
  item,
  showsDay,
  isChanged,
}: {
  item: Plan;
  isChanged: boolean;
  showsDay?: boolean;
}): ReactElement {
  const t = useT();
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
      {(item.cancelledByOrganiser || isChanged) && (
        <Row>{item.cancelledByOrganiser ? <CancelledChip /> : <ChangedChip />}</Row>
      )}
      {item.isPlaceOnly && (
        <Text>{t(item.activityId ? 'placeCancelledActivity' : 'placeCancelledCourse')}</Text>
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
