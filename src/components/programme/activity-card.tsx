import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CircleCheck } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import { translated } from '@contract/translations';

import { Chip } from '../basics/chip';
import { Text } from '../basics/text';
import { CardFacts } from './listing-facts';
import { PicturedCard } from './pictured-card';

interface Props {
  activity: Activity;
  isBooked?: boolean;
  /** Where no heading gives the day, it leads. */
  leadsWithDay?: boolean;
}

export function ActivityCard({ activity, isBooked, leadsWithDay }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [day, hours] = [format.day(activity.startAt), format.hours(activity)];
  return (
    <PicturedCard
      listing={activity}
      title={translated(activity, useLanguage()).title}
      when={leadsWithDay ? day : hours}
      faded={activity.status === 'Cancelled'}
      onPress={() => navigation.navigate('Activity', { id: activity.id })}
      lines={[leadsWithDay && hours, activity.venue]}
    >
      {!leadsWithDay && (
        <Text type="small" color={COLORS.quiet}>
          {day}
        </Text>
      )}
      <CardFacts listing={activity} />
      {isBooked && <Chip icon={CircleCheck} tone="good" label={t('booked')} />}
    </PicturedCard>
  );
}
