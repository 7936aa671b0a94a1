import { type ReactElement, useState } from 'react';

import { isChangedIn } from '@/api/her-records';
import { useUnreadNews } from '@/api/news';
import { useSchedule } from '@/api/schedule';
import { EmptyState } from '@/components/basics/empty-state';
import { Choices } from '@/components/forms/choices';
import { ListScreen } from '@/components/frames/list-screen';
import { DayHeading } from '@/components/programme/day-heading';
import { NothingBooked, ScheduleCard, scheduleKey } from '@/components/programme/schedule-card';
import { Clock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { isUpcoming } from '@contract/schedule';

const VIEWS = ['upcoming', 'past'] as const;

export function ScheduleScreen(): ReactElement {
  const t = useT();
  const schedule = useSchedule();
  const news = useUnreadNews();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');

  const now = useNow();
  const items = schedule.data?.filter((item) => isUpcoming(item, now) === (view === 'upcoming'));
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
      renderItem={(item, index) => (
        <>
          <DayHeading day={item.startAt} previous={items?.[index - 1]?.startAt} />
          <ScheduleCard item={item} isChanged={isChangedIn(news, item)} />
        </>
      )}
    />
  );
}
