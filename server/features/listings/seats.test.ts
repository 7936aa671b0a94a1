import fc from 'fast-check';

import { HOUR } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const PEOPLE = 6;

const step = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('join'), weight: 8 },
    { arbitrary: fc.constantFrom('leave', 'remove', 'resize'), weight: 6 },
    { arbitrary: fc.constant('erase'), weight: 1 },
  ),
  who: fc.nat(PEOPLE - 1),
  capacity: fc.integer({ min: 1, max: 4 }),
});

const KINDS = {
  // The model is one line of people: the first `capacity` have seats, and the rest wait.
  course: {
    list: 'courses',
    places: 'enrollments',
    removal: 'remove',
    admits: () => true,
    seen: ({ enrolledCount, myEnrollment: mine }) => ({
      taken: enrolledCount,
      id: mine?.id,
      place: mine?.waitlistPos ?? mine?.status,
    }),
    expected: (index, capacity) => (index < capacity ? 'Enrolled' : index - capacity + 1),
  },
  activity: {
    list: 'activities',
    places: 'bookings',
    removal: 'cancel',
    admits: (line, capacity) => line.length < capacity,
    seen: ({ bookedCount, myBooking: mine }) => ({
      taken: bookedCount,
      id: mine?.id,
      place: mine?.status,
    }),
    expected: () => 'Booked',
  },
};

test.each(Object.keys(KINDS))(
  '%s seats match a simple model through random changes',
  async (name) => {
    const kind = KINDS[name];
    const { staff } = server;
    const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.worker()));

    async function run(steps) {
      let capacity = 2;
      let line = [];
      const path = `/${kind.list}/${await staff[name]({ capacity })}`;
      const seenBy = async (her) => kind.seen((await her.get(path)).body);

      for (const { action, who, capacity: wanted } of steps) {
        const her = people[who];
        const { id } = await seenBy(her);
        if (action === 'join') {
          await her.post(`${path}/${kind.places}`);
          if (!line.includes(her) && kind.admits(line, capacity)) line.push(her);
        } else if (action === 'resize') {
          await staff.post(path, server[`${name}Form`]({ capacity: wanted }));
          if (wanted >= Math.min(line.length, capacity)) capacity = wanted;
        } else {
          if (action === 'leave' && id) await her.delete(`/${kind.places}/${id}`);
          if (action === 'remove' && id) await staff.must(`/${kind.places}/${id}/${kind.removal}`);
          if (action === 'erase') {
            await staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
            people[who] = await server.worker();
          }
          line = line.filter((person) => person !== her);
        }

        expect(await Promise.all(people.map(seenBy))).toMatchObject(
          people.map((person) => ({
            taken: Math.min(line.length, capacity),
            place: line.includes(person)
              ? kind.expected(line.indexOf(person), capacity)
              : undefined,
          })),
        );
      }
    }

    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), run), {
      seed: 20270612,
      numRuns: 10,
    });
  },
);

test('at the door, the seats in use never exceed capacity, whatever is marked, undone or given away', async () => {
  const { staff } = server;
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.worker()));
  const doorStep = fc.record({
    action: fc.constantFrom(
      'book',
      'walkIn',
      'walkIn',
      'Attended',
      'NoShow',
      'NoShow',
      'Booked',
      'cannotCome',
      'cannotCome',
      'takeBack',
      'cancel',
    ),
    who: fc.nat(PEOPLE - 1),
  });
  let given = 0;

  async function run(capacity, batches) {
    const path = `/activities/${await staff.activity({ capacity, startsIn: HOUR })}`;
    const look = () => Promise.all(people.map(async (her) => (await her.get(path)).body));
    const isComing = (booking) => booking && booking.status !== 'NoShow' && !booking.cannotCome;
    let before = await look();
    // Several at once, as two volunteers and her phone would send them.
    for (const batch of batches) {
      const answers = await Promise.all(
        batch.map(({ action, who }) => {
          const [her, booking] = [people[who], `/bookings/${before[who].myBooking?.id}`];
          if (action === 'book') return her.post(`${path}/bookings`);
          if (action === 'walkIn') return staff.post(`${path}/bookings`, { profileId: her.id });
          if (action === 'cannotCome') return her.post(`${booking}/cannot-come`);
          if (action === 'takeBack') return her.delete(`${booking}/cannot-come`);
          return staff.postBare(
            action === 'cancel' ? `${booking}/cancel` : `${booking}/attendance`,
            {
              status: action,
            },
          );
        }),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      const after = await look();
      const bookings = after.flatMap(({ myBooking }) => myBooking ?? []);
      const holders = bookings.filter(({ seatGiven }) => !seatGiven);
      expect(after[0].bookedCount).toBe(holders.length);
      expect(holders.length).toBeLessThanOrEqual(capacity);
      expect(bookings.filter((booking) => isComing(booking) && booking.seatGiven)).toEqual([]);
      if (batch.length === 1 && batch[0].action === 'walkIn') {
        const others = before.filter(
          ({ myBooking }, index) => index !== batch[0].who && isComing(myBooking),
        );
        expect(answers[0].status).toBe(others.length < capacity ? 303 : 409);
      }
      given += bookings.length - holders.length;
      before = after;
    }
  }

  const batches = fc.array(fc.array(doorStep, { minLength: 1, maxLength: 2 }), {
    minLength: 30,
    maxLength: 40,
  });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 3 }), batches, run), {
    seed: 20270612,
    numRuns: 8,
  });
  expect(given).toBeGreaterThan(20);
});
