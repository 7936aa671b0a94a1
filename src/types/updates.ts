import type { Notice } from '@contract/notices';
import type { ScheduleItem } from '@contract/schedule';

export interface Update extends Notice {
  /** For a reminder: what she still has on its day. */
  plans?: ScheduleItem[];
}

export interface Plan extends ScheduleItem {
  /** Staff cancelled her place, and it goes on without her. */
  isPlaceOnly?: boolean;
}
