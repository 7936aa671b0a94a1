import { type ReactElement, useState } from 'react';

import { isChangedIn } from '@/api/her-records';
import { useUnreadNews } from '@/api/news';
import { usePast } from '@/api/past';
import { EmptyState } from '@/components/basics/empty-state';
import { Choices } from '@/components/forms/choices';
import { ListScreen } from '@/components/frames/list-screen';
import { DayHeading } from '@/components/programme/day-heading';
import { NothingBooked, ScheduleCard, scheduleKey } from '@/components/programme/schedule-card';
import { Clock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import { isUpcoming } from '@contract/schedule';

const VIEWS = ['upcoming', 'past'] as const;

export function ScheduleScreen(): ReactElement {
  const t = useT();
  const news = useUnreadNews();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const isPast = view === 'past';
  const schedule = usePast(isPast);
  const now = useNow();
  // Old courses come with the first page, and wait for the activities between, so that no row jumps.
  const backTo = (useOnline() && schedule.loadedBackTo) || '';
  const known = schedule.data?.filter(
    (item) => isUpcoming(item, now) !== isPast && item.endAt >= backTo,
  );
  if (isPast) known?.reverse();
  // Her recent days alone cannot say that there is nothing in her past.
  const items = isPast && !schedule.isKnown && known?.length === 0 ? undefined : known;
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
      empty={isPast ? <EmptyState icon={Clock} text={t('nothingPast')} /> : <NothingBooked />}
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
