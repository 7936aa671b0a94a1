import { currentNews, mostPressingFirst } from './current-news';

const NOW = '2027-01-09T00:00:00.000Z';

const at = (venue, day = 10) => ({
  startAt: `2027-01-${String(day).padStart(2, '0')}T02:00:00.000Z`,
  endAt: `2027-01-${String(day).padStart(2, '0')}T04:00:00.000Z`,
  venue,
});
const change = (before, meetings, more?) => ({ kind: 'CourseChanged', before, meetings, ...more });
const moved = (from, to, more?) => change([at(from)], [at(to)], more);
const fee = (feeBefore, fee) => moved('Hall', 'Hall', { feeBefore, fee });
const said = (kind, more?) => ({ kind, ...more });
const ofActivity = (notice) => ({ ...notice, activityId: 'a', courseId: undefined });
const held = (...sessions) => ({ sessions });
const NO_PLACE = { hasPlace: false, hasSeat: false };

function numbered(newestFirst) {
  const common = { courseId: 'c', read: false, createdAt: '2027-01-01T00:00:00.000Z' };
  return newestFirst.map((notice, index) => ({ ...common, ...notice, id: String(99 - index) }));
}

function recordsWith(listing, more?) {
  const usual = { title: 'Now', fee: 0, sessions: [at('Hall')], hasPlace: true, hasSeat: true };
  return { now: NOW, standingOf: () => ({ ...usual, ...listing }), ...more };
}

test.each([
  [
    'two moves are one',
    [moved('Garden', 'Roof'), moved('Hall', 'Garden')],
    held(at('Roof')),
    [moved('Hall', 'Roof')],
  ],
  [
    'a session that kept its time is not taken for the one that went',
    [change([at('A', 10), at('A', 17)], [at('B', 17)]), fee(0, 5)].reverse(),
    { ...held(at('B', 17)), fee: 5 },
    [change([at('A', 17)], [at('B', 17)], { fee: 5 }), change([at('A', 10)], [])],
  ],
  [
    'a cancellation names the day that she last knew, until that is over',
    [said('ActivityCancelled'), change([at('A', 10)], [at('A', 7)])].map(ofActivity),
    { ...held(at('A', 7)), cancelled: true },
    [said('ActivityCancelled', { meetings: [at('A', 10)] })],
  ],
  [
    'whoever was taken off is still told not to come once it is cancelled',
    [ofActivity(said('BookingCancelled'))],
    { ...NO_PLACE, cancelled: true },
    [said('ActivityCancelled', { meetings: [at('Hall')] })],
  ],
  [
    'a cancellation outdates a message, but not a later one',
    [said('Message', { text: 'Sorry' }), said('CourseCancelled'), said('Message')],
    { cancelled: true },
    [said('Message', { text: 'Sorry' }), said('CourseCancelled')],
  ],
  [
    'a move back is still news',
    [moved('Garden', 'Hall'), moved('Hall', 'Garden')],
    {},
    [moved('Garden', 'Hall')],
  ],
  [
    'a move compares with what she was last told',
    [moved('Garden', 'Roof'), moved('Hall', 'Garden', { told: true })],
    held(at('Roof')),
    [moved('Garden', 'Roof')],
  ],
  [
    'a venue is spelled as it is now',
    [moved('Hall', 'Gardn')],
    held(at('Garden')),
    [moved('Hall', 'Garden')],
  ],
  [
    'a move that the record has passed is dropped',
    [moved('Hall', 'Roof')],
    held(at('Roof', 11)),
    [],
  ],
  [
    'a move is over with its day',
    [change([at('A', 3)], [at('B', 3)])],
    held(at('B', 3), at('B')),
    [],
  ],
  [
    'a day that was brought forward is news until its old day',
    [change([at('A')], [at('A', 3)])],
    held(at('A', 3)),
    [change([at('A')], [at('A', 3)])],
  ],
  [
    'of several sessions, those that are over are left out',
    [change([at('A', 3), at('A')], [at('B', 3), at('B')])],
    held(at('B', 3), at('B')),
    [moved('A', 'B')],
  ],
  [
    'a session that was moved and then cancelled is cancelled',
    [change([at('B')], []), moved('A', 'B')],
    held(at('A', 17)),
    [change([at('A')], [])],
  ],
  [
    'changes to different sessions both hold',
    [change([at('A', 17)], []), moved('A', 'B')],
    held(at('B')),
    [change([at('A', 17)], []), moved('A', 'B')],
  ],
  [
    'a session that is back on is not cancelled',
    [change([], [at('Hall')]), change([at('Hall')], [])],
    {},
    [change([], [at('Hall')])],
  ],
  ['two fees are one', [fee(5, 8), fee(0, 5)], { fee: 8 }, [fee(0, 8)]],
  [
    'a fee and a move are one',
    [fee(0, 5), moved('Roof', 'Hall')],
    { fee: 5 },
    [moved('Roof', 'Hall', { feeBefore: 0, fee: 5 })],
  ],
  [
    'a seat ends a removal, and has the time that holds now',
    [said('Booked', { meetings: [at('Old', 12)] }), said('EnrollmentRemoved')],
    {},
    [said('Booked', { meetings: [at('Hall')], title: 'Now' })],
  ],
  ['a place that she took again herself ends a removal', [said('EnrollmentRemoved')], {}, []],
  [
    'a removal ends all else',
    [said('EnrollmentRemoved'), said('Message'), moved('Roof', 'Hall'), said('Promoted')],
    NO_PLACE,
    [said('EnrollmentRemoved')],
  ],
  [
    'a cancellation ends a move and a seat',
    [said('CourseCancelled'), moved('Roof', 'Hall'), said('Booked')],
    { cancelled: true },
    [said('CourseCancelled')],
  ],
  [
    'all is over with its last day',
    [said('CourseCancelled'), said('Message')],
    { ...held(at('A', 3)), cancelled: true },
    [],
  ],
  [
    'a message from afterwards lasts a week',
    [said('Message', { createdAt: at('', 4).endAt })],
    held(at('A', 3)),
    [said('Message')],
  ],
])('%s', (_name, newestFirst, listing, expected) => {
  expect(currentNews(numbered(newestFirst), recordsWith(listing))).toMatchObject(expected);
});

test('a notice that is ahead of the phone’s records is believed, until its day is over', () => {
  const ahead = recordsWith({}, { isAheadOfListings: () => true });
  const notices = numbered([said('EnrollmentRemoved'), change([at('A', 3)], [at('B', 3)])]);
  expect(currentNews(notices, ahead)).toEqual([notices[0]]);
});

test.each([
  ['MembershipApproved', { status: 'Active' }, true],
  ['MembershipApproved', { status: 'Expired' }, false],
  ['MembershipRejected', { status: 'Rejected', rejectReason: 'Why' }, true],
  ['MembershipRejected', { status: 'Pending', rejectReason: null }, false],
  ['RenewalOpen', { status: 'Active', expiresAt: '2027-01-20' }, true],
  ['RenewalOpen', { status: 'Active', expiresAt: '2027-01-20', renewalPending: true }, false],
  ['RenewalOpen', { status: 'Active', expiresAt: '2028-01-20' }, false],
])('%s beside the card %j holds: %s', (kind, card, holds) => {
  const records = { now: NOW, membership: { ...card, today: '2027-01-09' } };
  expect(currentNews(numbered([{ kind, courseId: undefined }]), records)).toHaveLength(
    Number(holds),
  );
});

test('what is soonest leads, and messages follow', () => {
  const news = numbered([
    said('Message'),
    change([at('A', 20)], []),
    said('CourseCancelled'),
    change([at('A', 3)], [at('A', 15)]),
  ]);
  expect(mostPressingFirst(news, recordsWith({}))).toMatchObject(
    [2, 3, 1, 0].map((index) => news[index]),
  );
});
