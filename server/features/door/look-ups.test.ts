import { HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest({ charity: { callingCode: '+65' } });

test('a volunteer has 100 look-ups an hour and 250 a day, each logged, and can still add someone', async () => {
  const profileId = await server.staff.addPerson({
    fullName: 'Sample Known',
    phone: '81110000',
    isMember: 'on',
  });
  const path = `/activities/${await server.staff.activity({ startsIn: HOUR })}`;
  const volunteer = await server.staffAs('volunteer');
  const find = async (q, staff = volunteer) =>
    wordsOf((await staff.get(`${path}/add?q=${q}`)).text);
  async function expectLimitAfter(count) {
    await Promise.all(Array.from({ length: count - 1 }, (_, index) => find(`M9${index}`)));
    expect(await find('M00001')).toContain('Sample Known');
    expect(await find('M00001')).toMatch(/^(?!.*Sample Known).*Ask a coordinator/);
  }
  await expectLimitAfter(100);
  const logged = (await server.rows('staffLog')).filter(({ action }) => action === 'person.lookUp');
  expect([logged.length, logged.flatMap((line) => line.profileId ?? [])]).toEqual([
    100,
    [profileId],
  ]);
  expect(await find('M00001', server.staff)).toContain('Sample Known');

  const form = await volunteer.form(`${path}/add`, `${path}/bookings`);
  expect((await form.send({ fullName: 'Sample Guess', phone: '81110000' })).status).toBe(303);
  expect((await form.send({ fullName: 'Sample New', phone: '82220000' })).status).toBe(303);

  server.tick(HOUR);
  await expectLimitAfter(100);
  server.tick(HOUR);
  await expectLimitAfter(50);
});
