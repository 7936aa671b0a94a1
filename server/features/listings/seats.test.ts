import fc from 'fast-check';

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
