import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CircleCheck, Clock, MapPin, Wallet } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Activity } from '@contract/activities';

import { Chip } from './chip';
import { DatedCard } from './dated-card';
import { BriefFact } from './fact';
import { Row } from './layout';
import { ActivityChip, MembersOnlyChip } from './status-chips';

interface Props {
  activity: Activity;
  currency: string | undefined;
  isBooked: boolean;
}

export function ActivityCard({ activity, currency, isBooked }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <DatedCard
      day={activity.startAt}
      title={activity.title}
      faded={activity.status === 'Cancelled'}
      onPress={() => navigation.navigate('Activity', { id: activity.id })}
    >
      <BriefFact icon={Clock}>{format.hours(activity)}</BriefFact>
      <BriefFact icon={MapPin}>{activity.venue}</BriefFact>
      <BriefFact icon={Wallet}>{format.fee(activity.fee, currency)}</BriefFact>
      <Row wrap gap="xs">
        {isBooked && <Chip icon={CircleCheck} tone="good" label={t('booked')} />}
        <ActivityChip activity={activity} />
        {activity.membersOnly && <MembersOnlyChip />}
      </Row>
    </DatedCard>
  );
}
