import type { Remote } from '@/types/remote';
import type { ScheduleItem } from '@contract/schedule';

import { ownKey } from './keys';
import { updateCached, useOwnQuery } from './queries';

export function useSchedule(): Remote<ScheduleItem[]> {
  return useOwnQuery('schedule', '/me/schedule');
}

export function replaceInSchedule(
  isReplaced: (item: ScheduleItem) => boolean,
  items: ScheduleItem[],
): void {
  updateCached<ScheduleItem[]>(ownKey('schedule'), (schedule = []) =>
    [...schedule.filter((item) => !isReplaced(item)), ...items].sort(
      (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt),
    ),
  );
}
