import { hasSeat } from '@contract/schedule';

import { recordsOf } from './her-records';
import { scheduleOf, withPast } from './plans';

const on = (day) => ({
  startAt: `2027-06-0${day}T02:00:00.000Z`,
  endAt: `2027-06-0${day}T04:00:00.000Z`,
});
const sessions = [1, 2, 3].map((day) => ({
  id: `s${day}`,
  courseId: 'c',
  cancelled: false,
  ...on(day),
}));
const inCourse = (hers) => ({
  activities: [],
  courses: [{ id: 'c', sessions, myEnrollment: null, ...hers }],
});
const atActivity = (hers) => ({
  activities: [
    { id: 'a', status: 'Full', myBooking: null, myWaitlistPos: null, ...on(1), ...hers },
  ],
  courses: [],
});
const states = (places) =>
  scheduleOf(places, 'en').map((plan) =>
    plan.cancelledByOrganiser ? 'cancelled' : plan.attended ? 'came' : 'plain',
  );

test.each([
  ['removed', { removedAt: on(2).endAt, attendedBefore: ['s1'] }, ['came', 'plain', 'cancelled']],
  [
    'removed after being marked',
    { removedAt: on(1).startAt, attendedBefore: ['s1'] },
    ['came', 'cancelled', 'cancelled'],
  ],
  ['gone by her own wish', { attendedBefore: ['s1'] }, ['came']],
  ['waiting again', { myEnrollment: { status: 'Waitlisted' }, attendedBefore: ['s2'] }, ['came']],
])('%s, she keeps her past and has no seat', (_name, hers, expected) => {
  expect(states(inCourse(hers))).toEqual(expected);
  expect(hasSeat(scheduleOf(inCourse(hers), 'en'), 'c')).toBe(false);
});

test('waiting is a place, but neither a seat nor a cancelled booking', () => {
  const places = atActivity({ myWaitlistPos: 2 });
  expect(states(places)).toEqual([]);
  expect(recordsOf(places).standingOf('a')).toMatchObject({ hasPlace: true, hasSeat: false });
  expect(states(atActivity({}))).toEqual(['cancelled']);
});

test('she has no seat once she cannot come', () => {
  const places = atActivity({ myBooking: { cannotCome: true } });
  expect(recordsOf(places).standingOf('a')).toMatchObject({ hasPlace: true, hasSeat: false });
});

test('what is in both her places and her past shows once, as her places have it', () => {
  const [old, fresh] = ['Booked', 'Attended'].map((status) =>
    atActivity({ myBooking: { status } }),
  );
  expect(states(withPast(fresh, [old]))).toEqual(['came']);
});
