import { type ReactElement, useState } from 'react';

import { hasUnseenChange, useNotices } from '@/api/notices';
import { useSchedule } from '@/api/schedule';
import { Choices } from '@/components/choices';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { ListScreen } from '@/components/list-screen';
import { NothingBooked, ScheduleCard, scheduleKey } from '@/components/schedule-card';
import { Heading } from '@/components/text';
import { Clock } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import { isUpcoming } from '@contract/schedule';

const VIEWS = ['upcoming', 'past'] as const;

export function ScheduleScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const schedule = useSchedule();
  const notices = useNotices().data;
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');

  const moment = now();
  const items = schedule.data?.filter((item) => isUpcoming(item, moment) === (view === 'upcoming'));
  if (view === 'past') items?.reverse();
  return (
    <ListScreen
      hasBack
      title={t('mySchedule')}
      list={{ ...schedule, data: items }}
      controls={
        <Choices
          label={t('mySchedule')}
          options={VIEWS}
          labelOf={t}
          value={view}
          onChange={(chosen) => setView(chosen)}
        />
      }
      empty={
        view === 'past' ? <EmptyState icon={Clock} text={t('nothingPast')} /> : <NothingBooked />
      }
      keyOf={scheduleKey}
      renderItem={(item, index) => {
        const day = format.day(item.startAt);
        const previous = items?.[index - 1];
        return (
          <Column gap="sm">
            {(!previous || format.day(previous.startAt) !== day) && (
              <Heading color={COLORS.accent}>{day}</Heading>
            )}
            <ScheduleCard item={item} isChanged={hasUnseenChange(notices, item)} />
          </Column>
        );
      }}
    />
  );
}
