import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarDays, Clock, MapPin } from '@/constants/icons';
import { COLORS, SPACE } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Pictured, Plan } from '@/types/updates';
import type { ScheduleItem } from '@contract/schedule';

import { Button } from '../basics/button';
import { Card } from '../basics/card';
import { Chip } from '../basics/chip';
import { EmptyState } from '../basics/empty-state';
import { BriefFact } from '../basics/fact';
import { Column, Row } from '../basics/layout';
import { CancelledChip, ChangedChip } from '../basics/status-chips';
import { Text } from '../basics/text';
import { AttendanceMark } from './attendance-mark';
import { Cover } from './cover';
import { PicturedCard } from './pictured-card';

export function scheduleKey({ activityId, courseId, startAt, venue }: ScheduleItem): string {
  return [activityId, courseId, startAt, venue].join();
}

interface Props {
  item: Plan;
  isChanged: boolean;
  showsDay?: boolean;
}

function useOpener({ activityId, courseId }: Plan): () => void {
  const navigation = useNavigation();
  return () => {
    if (activityId) navigation.navigate('Activity', { id: activityId });
    else if (courseId) navigation.navigate('Course', { id: courseId });
  };
}

/** A schedule that release 0.1.0 saved has no records to take a picture from. */
function picturedOf({ pictured, title }: Plan): Pictured {
  return pictured ?? { id: title, category: '' };
}

export function ScheduleCard({ item, showsDay, isChanged }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const hours = format.hours(item);
  return (
    <PicturedCard
      listing={picturedOf(item)}
      title={item.title}
      when={showsDay ? format.day(item.startAt) : hours}
      faded={item.cancelledByOrganiser}
      onPress={useOpener(item)}
      lines={[showsDay && hours, item.venue]}
    >
      {item.cancelledByOrganiser ? <CancelledChip /> : isChanged && <ChangedChip />}
      {!item.cancelledByOrganiser && <AttendanceMark {...item} />}
      {item.isPlaceOnly && (
        <Text type="small">
          {t(item.activityId ? 'placeCancelledActivity' : 'placeCancelledCourse')}
        </Text>
      )}
    </PicturedCard>
  );
}

/** Under news it does without its cover, so that it stays whole on the first screen. */
export function NextDayOut({
  item,
  isChanged,
  hasCover,
}: Props & { hasCover: boolean }): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  return (
    <Card onPress={useOpener(item)} style={styles.next}>
      {hasCover && <Cover listing={picturedOf(item)} style={styles.cover} />}
      <Column gap="xs" style={styles.words}>
        <Row wrap style={styles.spread}>
          <Text type="title" color={COLORS.accent}>
            {format.day(item.startAt)}
          </Text>
          <Chip
            icon={CalendarDays}
            tone="accent"
            label={item.startAt <= now ? t('underWay') : format.distance(item.startAt)}
          />
        </Row>
        <Text type="heading">{item.title}</Text>
        {isChanged && (
          <Row>
            <ChangedChip />
          </Row>
        )}
        <BriefFact icon={Clock}>{format.hours(item)}</BriefFact>
        <BriefFact icon={MapPin}>{item.venue}</BriefFact>
      </Column>
    </Card>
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

const styles = StyleSheet.create({
  next: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { borderRadius: 0 },
  words: { padding: SPACE.md },
  spread: { justifyContent: 'space-between', rowGap: SPACE.xs },
});
