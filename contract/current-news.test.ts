import { currentNews } from './current-news';

const at = (venue, day = 10) => ({
  startAt: `2027-01-${day}T02:00Z`,
  endAt: `2027-01-${day}T04:00Z`,
  venue,
});
const moved = (from, to) => ({
  kind: 'ActivityChanged',
  activityId: 'a',
  before: [at(from)],
  meetings: [at(to)],
});
const session = (before, meetings) => ({ kind: 'CourseChanged', courseId: 'c', before, meetings });
const course = (kind) => ({ kind, courseId: 'c' });
const other = { ...moved('Hall', 'Roof'), activityId: 'b' };

test.each([
  [
    'two moves are one',
    [moved('Garden', 'Roof'), moved('Hall', 'Garden')],
    [moved('Hall', 'Roof')],
  ],
  [
    'a move back is still news',
    [moved('Garden', 'Hall'), moved('Hall', 'Garden')],
    [moved('Garden', 'Hall')],
  ],
  [
    'another activity’s is apart',
    [moved('Hall', 'Garden'), other],
    [moved('Hall', 'Garden'), other],
  ],
  [
    'a removal ends a promotion, but not a message',
    [course('EnrollmentRemoved'), course('Message'), course('Promoted')],
    [course('EnrollmentRemoved'), course('Message')],
  ],
  [
    'a session that was moved and then cancelled is cancelled',
    [session([at('B')], []), session([at('A')], [at('B')])],
    [session([at('A')], [])],
  ],
  [
    'changes to different sessions both hold',
    [session([at('A', 17)], []), session([at('A')], [at('B')])],
    [session([at('A', 17)], []), session([at('A')], [at('B')])],
  ],
])('%s', (_name, newestFirst, expected) => expect(currentNews(newestFirst)).toEqual(expected));
