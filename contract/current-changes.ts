import type { Instant } from './dates';
import { isSameMeeting, isSameTime, type Meeting, type Terms } from './listings';
import type { Notice } from './notices';
import { isUpcoming } from './schedule';

/** One meeting, or the fee, as a notice changed it. An added session has no `from`, and a cancelled one no `to`. */
interface Step<Value> {
  notice: Notice;
  from: Value | undefined;
  to: Value | undefined;
}

interface Comparison<Value> {
  /** Whether `later` goes on from where `earlier` left off. */
  follows(earlier: Step<Value>, later: Step<Value>): boolean;
  /** The step with what the record has now, unless the record no longer bears it out. */
  update(step: Step<Value>): Step<Value> | undefined;
  isSame(first: Value | undefined, second: Value | undefined): boolean;
}

/** Joins steps, oldest first, into one for each thing: from what she was last told to what holds now. */
function netSteps<Value>(
  steps: Step<Value>[],
  { follows, update, isSame }: Comparison<Value>,
): Step<Value>[] {
  let lasts: (Step<Value> & { lastTold: Value | undefined })[] = [];
  for (const step of steps) {
    const earlier = lasts.find((last) => last.notice !== step.notice && follows(last, step));
    const isOneTelling = earlier && earlier.notice.told === step.notice.told;
    const lastTold = isOneTelling ? earlier.lastTold : step.from;
    lasts = [...lasts.filter((last) => last !== earlier), { ...step, lastTold }];
  }
  return lasts.flatMap(({ lastTold, ...last }) => {
    const step = update(last);
    if (!step) return [];
    // She may have seen the move on her lock screen, so a move back is news too.
    const from = isSame(lastTold, step.to) ? step.from : lastTold;
    return isSame(from, step.to) ? [] : { ...step, from };
  });
}

/** A session that kept its time is paired with itself, and the rest in the order of their times. */
function stepsOf(notice: Notice): Step<Meeting>[] {
  const { before = [], meetings = [] } = notice;
  const added = [...meetings];
  const take = (index: number): Meeting | undefined =>
    index < 0 ? undefined : added.splice(index, 1)[0];
  const kept = before.map((from) => take(added.findIndex((to) => isSameTime(from, to))));
  const moves = before.map((from, index) => ({ notice, from, to: kept[index] ?? take(0) }));
  return [...moves, ...added.map((to) => ({ notice, from: undefined, to }))];
}

function netMoves(notices: Notice[], meetings: Meeting[]): Step<Meeting>[] {
  const steps = notices.flatMap(stepsOf).filter(({ from, to }) => !isSameMeeting(from, to));
  const find = (isWanted: typeof isSameMeeting, wanted: Meeting | undefined): Meeting | undefined =>
    meetings.find((meeting) => isWanted(meeting, wanted));
  return netSteps(steps, {
    follows: (earlier, later) => isSameTime(earlier.to ?? earlier.from, later.from ?? later.to),
    update(step) {
      if (!step.to) return find(isSameMeeting, step.from) ? undefined : step;
      // By its time alone if need be, since a venue's spelling is mended without a notice.
      const to = find(isSameMeeting, step.to) ?? find(isSameTime, step.to);
      return to && { ...step, to };
    },
    isSame: isSameMeeting,
  });
}

function netFee(notices: Notice[], fee: number): Step<number> | undefined {
  const steps = notices
    .filter(({ feeBefore }) => feeBefore !== undefined)
    .map((notice) => ({ notice, from: notice.feeBefore, to: notice.fee }));
  return netSteps(steps, {
    follows: () => true,
    update: (step) => ({ ...step, to: fee }),
    isSame: (first, second) => first === second,
  })[0];
}

function sidesOf(moves: Step<Meeting>[]): Pick<Notice, 'before' | 'meetings'> {
  const side = (name: 'from' | 'to'): Meeting[] =>
    moves
      .flatMap((move) => move[name] ?? [])
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return { before: side('from'), meetings: side('to') };
}

/**
 * What notices of changes to one listing, newest first, come to. A cancelled session keeps its own
 * notice, with its reason. All else is said by the newest.
 */
export function currentChanges(notices: Notice[], terms: Terms, now: Instant): Notice[] {
  const oldestFirst = [...notices].reverse();
  const moves = netMoves(oldestFirst, terms.meetings).filter(({ from, to }) =>
    [from, to].some((meeting) => meeting && isUpcoming(meeting, now)),
  );
  const next = terms.meetings.find((meeting) => isUpcoming(meeting, now));
  const fee = next && netFee(oldestFirst, terms.fee);
  const changed = moves.filter(({ to }) => to);
  const newest = notices.find((notice) => [fee, ...changed].some((by) => by?.notice === notice));

  return notices.flatMap((notice) => {
    const cancelled = moves.filter((move) => !move.to && move.notice === notice);
    const fees = { fee: undefined, feeBefore: undefined };
    if (notice !== newest)
      return cancelled.length > 0 ? { ...notice, ...fees, ...sidesOf(cancelled) } : [];
    const own = [...cancelled, ...changed];
    const sides = sidesOf(own.length > 0 ? own : [{ notice, from: next, to: next }]);
    return { ...notice, ...sides, fee: fee?.to, feeBefore: fee?.from };
  });
}
