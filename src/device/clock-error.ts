import { DATE_HEADER_STEP_MS, MOST_CLOCK_ERROR_MS } from '@/constants/timing';

/** In milliseconds. The first two are by the phone's clock. */
interface TimedAnswer {
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

/** What to add to the phone's time, given one more answer. It stays as it was while the answers allow that. */
export function correctionAfter(
  before: number,
  { sentAt, receivedAt, serverTime }: TimedAnswer,
): number {
  const least = serverTime - receivedAt;
  const most = serverTime + DATE_HEADER_STEP_MS - sentAt;
  if (Number.isNaN(least) || (least <= before && before <= most)) return before;
  // The least, so that the phone never offers a booking that the server would call too early.
  return Math.abs(least) > MOST_CLOCK_ERROR_MS ? 0 : least;
}
