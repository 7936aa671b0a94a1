import { needsAttention, NEW_CASE, nextState } from './attention';

/** Noon on 12 June in Singapore. */
const NOW = '2027-06-12T04:00:00.000Z';
const clock = { now: NOW, zone: 'Asia/Singapore' };

const EVENTS = {
  wrote: { kind: 'SheWrote' },
  wroteUrgently: { kind: 'SheWrote', isUrgent: true },
  sheResolved: { kind: 'SheResolved' },
  opened: { kind: 'Opened', by: 'ann' },
  beaOpened: { kind: 'Opened', by: 'bea' },
  taken: { kind: 'Taken', by: 'ann' },
  replied: { kind: 'Replied', by: 'ann' },
  parked: { kind: 'Parked', by: 'ann' },
  started: { kind: 'Started', by: 'ann' },
  resolved: { kind: 'Resolved', by: 'ann' },
  toBea: { kind: 'HandedOver', to: 'bea', by: 'ann' },
  ownerLeft: { kind: 'HandedOver', to: null },
  dayChosen: { kind: 'DayChosen', day: '2027-07-01' },
  dayCleared: { kind: 'DayChosen', day: null },
  raised: { kind: 'UrgencyChanged', urgency: 'Urgent' },
};

const after = (story) =>
  story.split(' ').reduce((state, name) => nextState(state, EVENTS[name], clock), NEW_CASE);

test.each([
  // What happened, its status, when it next needs attention, and whether it alerts.
  ['wrote', 'Open', 'now', false],
  ['wrote opened', 'Open', 'now', false],
  ['wrote opened started', 'InProgress', 'now', false],
  ['wrote opened replied', 'AwaitingUser', '2027-06-19', false],
  ['wrote replied', 'AwaitingUser', 'now', false],
  ['wrote opened parked', 'Open', '2027-06-19', false],
  ['wrote opened replied wrote', 'Open', 'now', false],
  ['wrote opened replied started', 'InProgress', 'now', false],
  ['wrote opened replied raised', 'AwaitingUser', 'now', false],
  ['wrote opened dayChosen replied', 'AwaitingUser', '2027-07-01', false],
  ['wrote opened replied dayChosen wrote', 'Open', 'now', false],
  ['wrote opened replied dayChosen dayCleared', 'AwaitingUser', 'now', false],
  ['wrote opened resolved', 'Resolved', 'never', false],
  ['wrote resolved', 'Resolved', 'now', false],
  ['wrote opened resolved dayChosen', 'Resolved', '2027-07-01', false],
  ['wrote opened resolved wrote', 'Open', 'now', false],
  ['wrote opened replied sheResolved', 'Resolved', 'never', false],
  ['wrote opened replied toBea', 'AwaitingUser', 'now', false],
  ['wrote opened replied toBea opened replied parked', 'AwaitingUser', 'now', false],
  ['wrote opened replied toBea beaOpened', 'AwaitingUser', '2027-06-19', false],
  ['wrote opened replied ownerLeft', 'AwaitingUser', 'now', false],
  ['wrote opened replied ownerLeft beaOpened', 'AwaitingUser', '2027-06-19', false],
  ['wroteUrgently', 'Open', 'now', true],
  ['wroteUrgently opened', 'Open', 'now', true],
  ['wroteUrgently opened toBea dayChosen started', 'InProgress', 'now', true],
  ['wroteUrgently opened sheResolved', 'Resolved', 'now', true],
  ['wroteUrgently opened taken', 'Open', 'now', false],
  ['wroteUrgently opened taken sheResolved', 'Resolved', 'now', false],
  ['wroteUrgently opened taken sheResolved opened', 'Resolved', 'now', false],
  ['wroteUrgently sheResolved opened taken', 'Resolved', 'now', false],
  ['wroteUrgently sheResolved opened taken parked', 'Resolved', 'never', false],
  ['wroteUrgently opened parked', 'Open', '2027-06-13', false],
  ['wroteUrgently opened replied', 'AwaitingUser', '2027-06-13', false],
  ['wroteUrgently opened replied wrote', 'Open', 'now', true],
])('%s: %s, due %s', (story, status, due, isAlerting) => {
  const state = after(story);
  const dueOn = needsAttention(state, NOW) ? 'now' : state.dueAt ? state.parkedUntil : 'never';
  expect([state.status, dueOn, state.alertingSince !== null]).toEqual([status, due, isAlerting]);
});

test('a parked case comes back as its day begins, on the charity’s clock', () => {
  const parked = after('wrote opened replied');
  expect(needsAttention(parked, '2027-06-18T15:59:59.999Z')).toBe(false);
  expect(needsAttention(parked, '2027-06-18T16:00:00.000Z')).toBe(true);
});

test('writing again keeps her place in the queue, and the time at which her alert began', () => {
  const later = { ...clock, now: '2027-06-12T05:00:00.000Z' };
  expect(nextState(after('wroteUrgently'), EVENTS.wrote, later)).toMatchObject({
    dueAt: NOW,
    alertingSince: NOW,
  });
});

test('a hand-over ends when a caseworker resolves the case, but not on a tap that may not be hers', () => {
  expect(needsAttention(after('wrote opened toBea resolved'), NOW)).toBe(false);
  expect(needsAttention(after('wrote opened toBea sheResolved'), NOW)).toBe(true);
});
