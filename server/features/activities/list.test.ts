import fc from 'fast-check';

import { DAY } from '../../testing/client';
import { serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();

const step = fc.record({
  change: fc.constantFrom('none', 'none', 'book', 'book', 'move', 'retitle'),
  which: fc.nat(5),
  days: fc.integer({ min: 1, max: 9 }),
  category: fc.constantFrom('', 'Social', 'Sport'),
  language: fc.constantFrom('', 'en', 'my', 'ta'),
  encoding: fc.constantFrom('gzip', 'identity'),
});

test('any list has each activity as it is now, whatever was asked for or changed before', async () => {
  const ids = [];
  for (let index = 0; index < 6; index++) {
    const translated = index % 3 ? { title_my: 'အက', title_ta: 'நடனம்' } : {};
    const category = index % 2 ? 'Social' : 'Sport';
    ids.push(
      await server.staff.activity({
        startsIn: (index + 1) * DAY,
        category,
        capacity: '3',
        ...translated,
      }),
    );
  }

  for (const { change, which, days, category, language, encoding } of fc.sample(step, {
    seed: 20270612,
    numRuns: 80,
  })) {
    const path = `/activities/${ids[which]}`;
    if (change === 'book') await (await server.worker()).post(`${path}/bookings`);
    if (change === 'retitle') await server.staff.must(path, { title_my: `အက ${days}` });
    if (change === 'move') await server.staff.must(path, { startAt: server.typed(days * DAY) });

    const from = new Date(Date.parse(START) + (days - 3) * DAY).toISOString();
    const each = await Promise.all(
      ids.map(async (id) => (await server.guest.get(`/activities/${id}`)).body),
    );
    const wanted = each
      .filter(
        (activity) => activity.startAt >= from && (!category || activity.category === category),
      )
      .sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1))
      .map(({ myBooking, myWaitlistPos, translations, ...activity }) => ({
        ...activity,
        translations: language
          ? translations?.[language] && { [language]: translations[language] }
          : translations,
      }));
    const list = `/activities?from=${from}&category=${category}&language=${language}`;
    expect((await server.guest.get(list, undefined, { 'accept-encoding': encoding })).body).toEqual(
      wanted,
    );
  }
});
