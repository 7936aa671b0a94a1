import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const PEOPLE = 6;

const often = (weight, ...actions) => ({ arbitrary: fc.constantFrom(...actions), weight });
const step = fc.record({
  action: fc.oneof(
    often(10, 'book', 'wait', 'wait'),
    often(7, 'cancel', 'cannotCome', 'cannotCome', 'takeBack', 'leave', 'remove', 'resize'),
    often(4, 'walkIn', 'confirmedWalkIn', 'Attended', 'NoShow', 'Booked', 'staffBook'),
    often(2, 'later'),
  ),
  who: fc.nat(PEOPLE - 1),
  capacity: fc.integer({ min: 1, max: 3 }),
  isAnswerLost: fc.boolean(),
});

const [UNOPENED, OPEN, LAST_DAY, CLOSED, STARTED] = [0, 1, 2, 3, 4];

/** The rules, written apart from the server's. Each action gives whether it was accepted. */
class Model {
  phase = UNOPENED;
  capacity = 2;
  bookings = new Map();
  line = [];
  promotions = 0;

  holds = (who) => this.bookings.has(who) && !this.isExcused(who);
  isExcused = (who) => Boolean(this.bookings.get(who)?.excused && !this.bookings.get(who).mark);
  taken = () => [...this.bookings.keys()].filter(this.holds).length;
  isFree = () => this.taken() < this.capacity;
  isOpen = () => [OPEN, LAST_DAY].includes(this.phase);

  seat(who, fromWaitlist = this.line.includes(who)) {
    this.bookings.set(who, { fromWaitlist });
    return true;
  }

  drop(who) {
    this.line = this.line.filter((other) => other !== who);
    return this.bookings.delete(who);
  }

  settle() {
    this.line = this.line.filter((who) => !this.holds(who));
    while (this.phase < CLOSED && this.isFree() && this.line.length > 0) {
      this.seat(this.line.shift(), true);
      this.promotions++;
    }
  }

  play({ action, who, capacity }) {
    const [hers, { phase }] = [this.bookings.get(who), this];
    const set = (changes) => Boolean(Object.assign(hers, changes));
    switch (action) {
      case 'book':
        return Boolean(hers) || (this.isOpen() && this.isFree() && this.seat(who));
      case 'wait':
        if (this.line.includes(who)) return true;
        return this.isOpen() && !this.isFree() && !this.holds(who) && Boolean(this.line.push(who));
      case 'leave':
        this.line = this.line.filter((other) => other !== who);
        return true;
      case 'cancel': {
        const isInTime = phase < LAST_DAY || (hers.fromWaitlist && phase < STARTED);
        return Boolean(isInTime) && hers.mark !== 'Attended' && this.drop(who);
      }
      case 'remove':
        return hers.mark !== 'Attended' && this.drop(who);
      case 'cannotCome':
        if (this.isExcused(who)) return true;
        return (
          phase >= LAST_DAY &&
          phase < STARTED &&
          hers.mark !== 'Attended' &&
          set({ excused: true, mark: undefined })
        );
      case 'takeBack':
        return !this.isExcused(who) || (this.isFree() && set({ excused: false }));
      case 'resize':
        return (
          capacity >= Math.min(this.capacity, this.taken()) && Boolean((this.capacity = capacity))
        );
      case 'staffBook':
        return this.holds(who) || (this.isFree() && this.seat(who));
      case 'walkIn':
      case 'confirmedWalkIn':
        if (phase < LAST_DAY) return this.play({ action: 'staffBook', who });
        if (!hers && !this.isFree() && action === 'walkIn') return false;
        if (!hers) this.seat(who);
        return this.play({ action: 'Attended', who });
      case 'Booked':
        return set({ mark: undefined });
      default:
        return phase >= LAST_DAY && !(action === 'NoShow' && hers.excused) && set({ mark: action });
    }
  }
}

/** At noon in three days. It opens at 9 pm tonight, and closes an hour before it starts. */
async function publish(people) {
  const today = Math.ceil(Date.parse(server.ctx.now()) / DAY) * DAY + 4 * HOUR;
  await server.travelTo(today, ...people);
  const form = server.activityForm({
    opensDaysBefore: '3',
    bookingClosesAt: server.typed(3 * DAY - HOUR),
  });
  const id = await server.staff.mustBare('/activities', { ...form, capacity: '2' });
  const [path, { staff }] = [`/activities/${id}`, server];
  const start = today + 3 * DAY;
  const times = [today, today + 9 * HOUR, start - 3 * HOUR, start - HOUR, start + MINUTE];
  function send({ action, who, capacity }, bookingId) {
    const [her, booking] = [people[who], `/bookings/${bookingId}`];
    const letIn = (fields) => staff.postBare(`${path}/bookings`, { profileId: her.id, ...fields });
    const requests = {
      book: () => her.post(`${path}/bookings`),
      wait: () => her.post(`${path}/waitlist`),
      leave: () => her.delete(`${path}/waitlist`),
      cancel: () => her.delete(booking),
      cannotCome: () => her.post(`${booking}/cannot-come`),
      takeBack: () => her.delete(`${booking}/cannot-come`),
      remove: () => staff.postBare(`${booking}/cancel`),
      resize: () => staff.postBare(path, { ...form, capacity }),
      staffBook: () => letIn({ overCapacity: 'on' }),
      walkIn: () => letIn({ doorId: id }),
      confirmedWalkIn: () => letIn({ doorId: id, overCapacity: 'on' }),
    };
    return requests[action]?.() ?? staff.postBare(`${booking}/attendance`, { status: action });
  }
  return {
    send,
    look: () => Promise.all(people.map(async (her) => (await her.get(path)).body)),
    moveTo: (phase) => server.travelTo(times[phase], ...people),
  };
}

const needsBooking = ({ action }) => /^(cancel|remove|cannotCome|takeBack|[A-Z])/.test(action);
const crowd = () => Promise.all(Array.from({ length: PEOPLE }, () => server.worker()));

test('seats and the waitlist match a model through opening, can’t come, lost answers and the door', async () => {
  const people = await crowd();
  const seen = { promotions: 0, overCapacity: 0 };

  async function run(steps) {
    const [model, { send, look, moveTo }] = [new Model(), await publish(people)];
    let views = await look();
    for (const each of steps) {
      if (each.action === 'later') {
        if (model.phase < STARTED) await moveTo(++model.phase);
        continue;
      }
      const bookingId = views[each.who].myBooking?.id;
      if (needsBooking(each) && !bookingId) continue;
      const isAccepted = model.play(each);
      model.settle();
      const { status } = await send(each, bookingId);
      expect([each, status < 400 || status]).toEqual([
        each,
        isAccepted || (each.action === 'resize' ? 422 : 409),
      ]);
      if (each.isAnswerLost) await send(each, bookingId);

      views = await look();
      expect(
        views.map(({ bookedCount, myBooking: mine, myWaitlistPos }) => [
          bookedCount,
          mine?.status,
          Boolean(mine?.cannotCome),
          myWaitlistPos,
        ]),
      ).toEqual(
        people.map((_, who) => [
          model.taken(),
          model.bookings.has(who) ? (model.bookings.get(who).mark ?? 'Booked') : undefined,
          model.isExcused(who),
          model.line.indexOf(who) + 1 || null,
        ]),
      );
      if (model.taken() > model.capacity) seen.overCapacity++;
    }
    seen.promotions += model.promotions;
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 60 }), run), {
    seed: 20270612,
    numRuns: 12,
    endOnFailure: true,
  });
  expect(Math.min(seen.promotions, seen.overCapacity)).toBeGreaterThan(5);
});

test('when requests race, no seat is idle while someone waits, and none passes her or capacity', async () => {
  const people = await crowd();
  const inApp = step.filter(
    ({ action }) => !/^(later|confirmed|Attended|NoShow|Booked|walkIn)/.test(action),
  );
  let waited = 0;

  async function run(batches) {
    const { send, look, moveTo } = await publish(people);
    await moveTo(LAST_DAY);
    let before = await look();
    for (const batch of batches) {
      const answers = await Promise.all(
        batch.map((each) => send(each, before[each.who].myBooking?.id)),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      const after = await look();
      const holds = ({ myBooking }) => Boolean(myBooking && !myBooking.cannotCome);
      const [{ bookedCount, capacity }] = after;
      const line = after.flatMap(({ myWaitlistPos }) => myWaitlistPos ?? []).sort();
      expect(after.filter(holds)).toHaveLength(bookedCount);
      expect(bookedCount).toBeLessThanOrEqual(capacity);
      expect(line).toEqual(line.map((_, index) => index + 1));
      if (line.length > 0) expect(bookedCount).toBe(capacity);

      const placeOf = (who) => before[who].myWaitlistPos ?? Infinity;
      const everyone = people.map((_, who) => who);
      const seated = everyone.filter((who) => holds(after[who]) && !holds(before[who]));
      const stillWaiting = everyone.filter(
        (who) =>
          before[who].myWaitlistPos &&
          after[who].myWaitlistPos &&
          !batch.some((each) => each.who === who),
      );
      for (const who of stillWaiting)
        expect(seated.filter((other) => placeOf(other) > placeOf(who))).toEqual([]);
      waited += stillWaiting.length;
      before = after;
    }
  }

  const batches = fc.array(fc.array(inApp, { minLength: 2, maxLength: 4 }), {
    minLength: 20,
    maxLength: 25,
  });
  await fc.assert(fc.asyncProperty(batches, run), {
    seed: 20270612,
    numRuns: 5,
    endOnFailure: true,
  });
  expect(waited).toBeGreaterThan(20);
});
