import type { Instant, PlainDate } from '@contract/dates';

/** Days on the charity's clocks, both ends included, and the same as moments, the end left out. */
export interface Period {
  from: PlainDate;
  to: PlainDate;
  startAt: Instant;
  endAt: Instant;
}
