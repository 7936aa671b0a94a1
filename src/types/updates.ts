import type { CategoryPicture } from '@contract/pictures';
import type { ScheduleItem } from '@contract/schedule';

/** What an activity's or course's picture is chosen by. A course has no category. */
export interface Pictured {
  id: string;
  category?: string;
  pictureId?: string;
  drawing?: CategoryPicture;
}

export interface Plan extends ScheduleItem {
  pictured?: Pictured;
  /** Staff cancelled her place, and it goes on without her. */
  isPlaceOnly?: boolean;
  /** A session from when she had a seat, which she no longer has. */
  isFormer?: boolean;
}
