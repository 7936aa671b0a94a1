import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';

import { CircleCheck } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';
import { translated } from '@contract/translations';

import { Chip } from './chip';
import { CurrentCharity } from './current-charity';
import { PicturedCard } from './pictured-card';
import { AvailabilityChip, availabilityOf, MembersOnlyChip } from './status-chips';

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
  const availability = availabilityOf(activity);
  const [day, hours] = [format.day(activity.startAt), format.hours(activity)];
  return (
    <PicturedCard
      listing={activity}
      title={translated(activity, useLanguage()).title}
      when={leadsWithDay ? day : hours}
      faded={activity.status === 'Cancelled'}
      onPress={() => navigation.navigate('Activity', { id: activity.id })}
      lines={[
        [leadsWithDay ? hours : day, activity.venue],
        [
          format.price(activity.fee, use(CurrentCharity)?.currency),
          !availability.obstacle && t('seatsLeft', { count: availability.seatsLeft }),
        ],
      ]}
    >
      {isBooked && <Chip icon={CircleCheck} tone="good" label={t('booked')} />}
      {availability.obstacle && <AvailabilityChip {...availability} />}
      {activity.membersOnly && <MembersOnlyChip />}
    </PicturedCard>
  );
}
