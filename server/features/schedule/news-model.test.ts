import fc from 'fast-check';
import { DateTime } from 'luxon';

import { currentNews } from '@contract/current-news';

import { isChangedIn, recordsOf } from '../../../src/api/her-records';
import { CHARITY, DAY, HOUR, MINUTE } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';

// Staff and three women act at random on a weekly series and a course. The model holds only what
// each woman last learned, and what each week should be. It knows nothing of notices.

const server = serverForEachTest();
const STEPS = 45;
const VENUES = ['Hall', 'Garden', 'Roof'];

const local = (instant) => DateTime.fromISO(instant, { zone: CHARITY.timeZone });
const typed = (instant, shift) => local(instant).plus(shift).toFormat("yyyy-MM-dd'T'HH:mm");
const isAhead = ({ endAt }) => endAt > server.ctx.now();
const meetingOf = ({ startAt, endAt, venue }) => ({ startAt, endAt, venue });
const isOff = (record) => record.cancelled ?? record.status === 'Cancelled';
const placeIn = (record) => record.myBooking ?? record.myEnrollment;
const meetingsOf = (record) =>
  (record.sessions ?? [record]).filter(({ cancelled }) => !cancelled).map(meetingOf);
const termsOf = (record) => ({ fee: record.fee, meetings: meetingsOf(record) });
const idOf = (notice) => notice.activityId ?? notice.courseId;

let women;
let weeks;
let course;
/** How often each check had something to check, so that none passes for want of cases. */
let seen;

const read = async (path, her = server.guest) => (await her.get(path)).body;
const send = async (page, action, fields = {}) =>
  (await server.staff.form(page, action)).send(fields);

async function readWeeks() {
  const all = await read(`/activities?from=${START}`);
  return weeks.map((path) => all.find(({ id }) => path.endsWith(id)));
}

async function newsOf(her, places) {
  const unread = (await read('/me/notices?limit=200', her)).filter((notice) => !notice.read);
  const records = { now: server.ctx.now(), ...recordsOf(places) };
  return currentNews(unread, records);
}

/** Her line under People to tell, if she has one. */
function lineOf(her, { text }) {
  const row = text.split(`id="tell-${her.id}"`)[1]?.split('</li>')[0];
  return (
    row && {
      message: decodeURIComponent(/wa\.me\/\d+\?text=([^"]*)/.exec(row)[1]),
      tick: /action="\/staff(\/notices\/\d+\/told)"/.exec(row)?.[1],
    }
  );
}

async function learn(her, path) {
  const record = await read(path, her);
  her.knows[path] = { ...termsOf(record), isGoing: Boolean(placeIn(record)) && !isOff(record) };
}

async function open(her, path) {
  const hers = (await read('/me/notices?limit=200', her)).filter((notice) =>
    path.endsWith(idOf(notice)),
  );
  await her.post('/me/notices/read', { ids: hers.map(({ id }) => id) });
  await learn(her, path);
}

const VALUES = {
  venue: { of: ({ venue }) => venue, edit: (_week, pick) => ({ venue: pick(VENUES) }) },
  fee: { of: ({ fee }) => fee, edit: (_week, pick) => ({ fee: pick([0, 5, 8]) }) },
  Burmese: {
    of: (week) => week.translations?.my?.title,
    edit: (_week, pick) => ({ title_my: pick(['က', 'ခ']) }),
  },
  Tagalog: {
    of: (week) => week.translations?.tl?.title,
    edit: (_week, pick) => ({ title_tl: pick(['Isa', 'Dalawa']) }),
  },
  hour: {
    of: ({ startAt }) => local(startAt).hour,
    edit: (week, pick) => moved(week, { hours: pick([-1, 1]) }),
  },
  weekday: {
    of: ({ startAt }) => local(startAt).weekday,
    edit: (week, pick) => moved(week, { days: pick([-1, 1]) }),
  },
};

function moved({ startAt, endAt }, shift) {
  return { startAt: typed(startAt, shift), endAt: typed(endAt, shift) };
}

async function editWeek(pick) {
  const [path, value, applyTo] = [
    pick(weeks),
    pick(Object.values(VALUES)),
    pick(['this', 'later']),
  ];
  const before = await readWeeks();
  const edited = before[weeks.indexOf(path)];
  if (isOff(edited)) return;
  const { status } = await send(path, path, { ...value.edit(edited, pick), applyTo });
  expect([303, 422]).toContain(status);
  const after = await readWeeks();
  const wanted = value.of(after[weeks.indexOf(path)]);
  const isReached = (week) =>
    week === edited ||
    (applyTo === 'later' &&
      week.startAt > edited.startAt &&
      !isOff(week) &&
      value.of(week) === value.of(edited));
  for (const each of Object.values(VALUES)) {
    expect(after.map(each.of)).toEqual(
      before.map((week) => (each === value && isReached(week) ? wanted : each.of(week))),
    );
  }
}

async function editCourse(pick) {
  const record = await read(course);
  if (isOff(record)) return;
  const form = await server.staff.form(course);
  const index = pick([...meetingsOf(record).keys()]);
  const inRow = (name, value) => ({ [name]: [form.fields[name]].flat().with(index, value) });
  const { startAt, endAt } = moved(meetingsOf(record)[index], { days: pick([-1, 1]) });
  const fields = pick([
    { fee: pick([0, 5, 8]) },
    inRow('sessionVenue', pick(VENUES)),
    { ...inRow('sessionStartAt', startAt), ...inRow('sessionEndAt', endAt) },
  ]);
  expect([303, 422]).toContain((await form.send(fields)).status);
}

/** Sends the form if its page has it now. */
async function tryForm(page, action, fields = {}) {
  const drawn = await server.staff.get(page);
  if (!drawn.text.includes(`action="/staff${action}`)) return;
  const exact = new RegExp(`action="/staff(${action}[^"]*)"[^>]* method="post"`).exec(
    drawn.text,
  )[1];
  expect([303, 409]).toContain((await server.staff.formIn(drawn, exact).send(fields)).status);
}

const placesPath = (path) => `${path}/${path === course ? 'enrollments' : 'bookings'}`;

const ACTIONS = [
  ...Array(5).fill(editWeek),
  ...Array(2).fill(editCourse),
  async function cancelOrMakeAlike(pick) {
    const [path, { sessions }] = [pick(weeks), await read(course)];
    const [page, action] = pick([
      [path, `${path}/cancel`],
      [path, `${path}/make-alike`],
      [course, `/sessions/${pick(sessions).id}/cancel`],
    ]);
    await tryForm(page, action);
  },
  ...Array(2).fill(async function remove(pick) {
    const path = pick([...weeks, course]);
    const place = placeIn(await read(path, pick(women)));
    if (place)
      await tryForm(
        path,
        path === course ? `/enrollments/${place.id}/remove` : `/bookings/${place.id}/cancel`,
      );
  }),
  ...Array(2).fill(async function bookAgain(pick) {
    const [her, path] = [pick(women), pick([...weeks, course])];
    await tryForm(`${path}/add?q=${her.fullName.split(' ')[1]}`, placesPath(path));
  }),
  ...Array(2).fill(async function tick(pick) {
    const [her, page] = [pick(women), pick([...weeks, course])];
    const action = lineOf(her, await server.staff.get(page))?.tick;
    if (!action) return;
    expect((await send(page, action)).location).toBe(`/staff${page}#tell-${her.id}`);
    for (const path of page === course ? [course] : weeks) await learn(her, path);
  }),
  async function sheOpensAndActs(pick) {
    const [her, path] = [pick(women), pick([...weeks, course])];
    await open(her, path);
    const place = placeIn(await read(path, her));
    if (!place) await her.post(placesPath(path));
    else if (pick([true, false, false]))
      await her.delete(`/${path === course ? 'enrollments' : 'bookings'}/${place.id}`);
    await learn(her, path);
  },
  (pick) =>
    server.travelTo(Date.parse(server.ctx.now()) + pick([5 * HOUR, 2 * DAY, 6 * DAY]), ...women),
];

/** Whatever she is shown is so, and is not over. */
function expectTrue(notice, record) {
  const [upcoming, hasPlace] = [meetingsOf(record).filter(isAhead), Boolean(placeIn(record))];
  const standing = [isOff(record), hasPlace];
  seen.add(notice.kind);
  if (notice.kind === 'ActivityCancelled')
    expect([isOff(record), notice.meetings.every(isAhead)]).toEqual([true, true]);
  else if (/BookingCancelled|EnrollmentRemoved/.test(notice.kind)) {
    const days = record.sessions ?? notice.meetings;
    expect([...standing, days.some(isAhead)]).toEqual([false, false, true]);
  } else if (notice.kind === 'Booked') {
    expect([...standing, notice.meetings, notice.fee]).toEqual([
      false,
      true,
      [upcoming[0]],
      record.fee,
    ]);
  } else {
    expect([...standing, [...notice.before, ...notice.meetings].some(isAhead)]).toEqual([
      false,
      true,
      true,
    ]);
    expect(meetingsOf(record)).toEqual(expect.arrayContaining(notice.meetings));
    expect(notice.fee ?? record.fee).toBe(record.fee);
  }
}

/** Whatever differs from what she last learned is in her news, and on the staff's list. */
function expectTold(knows, record, news, line, schedule) {
  const isGoing = Boolean(placeIn(record)) && !isOff(record);
  if (!(record.sessions ?? [record]).some(isAhead) || (!isGoing && !knows.isGoing)) return;
  const untold = news.filter(({ told }) => !told);
  const expectCall = (words) =>
    expect([line?.tick, line?.message]).toEqual([
      expect.any(String),
      expect.stringContaining(words),
    ]);
  const upcoming = meetingsOf(record).filter(isAhead);
  if (!isGoing) {
    expect(untold.map(({ kind }) => kind)).toEqual([expect.stringMatching(/Cancelled|Removed/)]);
    return expectCall('Cancelled by organiser');
  }
  if (!knows.isGoing || untold.some(({ kind }) => kind === 'Booked')) {
    if (upcoming.length === 0) return;
    expect(untold.map(({ kind }) => kind)).toContain('Booked');
    return expectCall('You have a seat now');
  }
  const lacking = (these, others) =>
    these.filter((one) => !others.some((other) => JSON.stringify(one) === JSON.stringify(other)));
  const [gone, added] = [
    lacking(knows.meetings.filter(isAhead), upcoming),
    lacking(upcoming, knows.meetings),
  ];
  expect(untold.flatMap(({ before }) => before)).toEqual(expect.arrayContaining(gone));
  expect(untold.flatMap(({ meetings }) => meetings)).toEqual(expect.arrayContaining(added));
  for (const meeting of added) {
    expect(
      isChangedIn(
        news,
        schedule.find((item) => idOf(item) === record.id && item.startAt === meeting.startAt),
      ),
    ).toBe(true);
    expectCall('Now: ');
    seen.add('moved');
  }
  if (knows.fee === record.fee || upcoming.length === 0) return;
  expect(untold).toContainEqual(expect.objectContaining({ feeBefore: knows.fee, fee: record.fee }));
  expectCall(record.fee ? `SGD ${record.fee}` : 'Free');
  seen.add('fee');
}

async function expectAllToAgree(pick) {
  const pages = [await server.staff.get(pick(weeks)), await server.staff.get(course)];
  const overview =
    /People to tell(.*)Applications/.exec(wordsOf((await server.staff.get('')).text))?.[1] ?? '';
  const listings = [...(await readWeeks()), await read(course)];
  for (const her of women) {
    const places = await read('/me/places', her);
    const [news, schedule] = [await newsOf(her, places), await read('/me/schedule', her)];
    const ofListings = news.filter(idOf);
    const lines = pages.map((page) => lineOf(her, page));
    const onList = [
      ofListings.filter(({ activityId }) => activityId),
      ofListings.filter(({ courseId }) => courseId),
    ];
    expect(lines.map((line) => line && Boolean(line.tick))).toEqual(
      onList.map((hers) => (hers.length > 0 ? hers.some(({ told }) => !told) : undefined)),
    );
    expect(overview.includes(her.fullName)).toBe(ofListings.some(({ told }) => !told));
    for (const path of [...weeks, course]) {
      const record = [...places.activities, ...places.courses, ...listings].find(({ id }) =>
        path.endsWith(id),
      );
      const about = news.filter((notice) => idOf(notice) === record.id);
      for (const notice of about) expectTrue(notice, record);
      expectTold(her.knows[path], record, about, lines[Number(path === course)], schedule);
    }
  }
}

test.each([20270612, 20270613])(
  'what she and staff are shown agrees with the records after every action (seed %d)',
  async (seed) => {
    const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20 * STEPS });
    const pick = (options) => options[dice.pop() % options.length];
    seen = new Set();
    const repeatUntil = server.typed(24 * DAY).slice(0, 10);
    await server.staff.activity({ repeatUntil });
    weeks = (await read('/activities')).map(({ id }) => `/activities/${id}`);
    course = `/courses/${await server.staff.course({ capacity: '9', repeatUntil })}`;
    women = [];
    for (const fullName of ['Sample Ann', 'Sample Bea', 'Sample Cora']) {
      const her = Object.assign(await (await server.worker({ fullName })).allowPush(), {
        knows: {},
      });
      women.push(her);
      for (const path of [...weeks, course]) {
        if (pick([true, true, false])) await her.post(placesPath(path));
        await learn(her, path);
      }
    }

    for (let step = 0; step < STEPS; step++) {
      const pushed = server.push.sent.length;
      server.tick(MINUTE);
      await pick(ACTIONS)(pick);
      await server.catchUp();
      const recipients = server.push.sent
        .slice(pushed)
        .filter(({ title }) => !title.startsWith('Reminder'))
        .map(({ to }) => to);
      expect(recipients).toEqual([...new Set(recipients)]);
      await expectAllToAgree(pick);
    }
    expect([...seen]).toEqual(
      expect.arrayContaining(['moved', 'fee', 'Booked', 'ActivityChanged']),
    );
  },
);
