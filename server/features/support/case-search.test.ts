import { casesOn } from '../../testing/casework';
import { TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const find = (words) => casesOn(server.staff, `/tickets?q=${encodeURIComponent(words)}`);

test('a case is found by its number, person, title, messages and notes, in any script', async () => {
  const other = await server.worker({ fullName: 'Sample Other' });
  await other.post('/me/tickets', TICKET);
  const her = await server.worker({ fullName: 'Sample Nur’aini', phone: '+6591234567' });
  await server.staff.admit(her);
  const words = { subject: 'လစာ မရသေးပါ', description: 'எனக்கு சம்பளம் கிடைக்கவில்லை' };
  const ticket = `/tickets/${(await her.post('/me/tickets', { ...TICKET, ...words })).body.id}`;
  await her.post(`${ticket}/messages`, { body: 'Majikan menahan paspor, 100% pasti' });
  await server.staff.must(`${ticket}/reply`, { body: 'We rang Peña', note: 'Ask the EMBASSY' });
  await server.staff.must(`${ticket}/triage`, { title: 'Wages withheld', problems: 'NoFood' });

  for (const typed of [
    ...['2', '#2', 'Case 2', 'nuraini', '9123 4567', her.email, 'M00001', 'withheld wages'],
    ...['မရသေး', 'சம்பளம்', 'PASPOR', '100%', 'pena', 'embassy', 'food', 'nuraini embassy'],
  ])
    expect([typed, (await find(typed))[0]]).toEqual([typed, ticket]);
  for (const typed of ['embassy salary', '%%', '__', 'other embassy'])
    expect([typed, await find(typed)]).toEqual([typed, []]);
  expect(await find('sample')).toHaveLength(2);
});

test('nothing of an erased person is found, or left in the index', async () => {
  const her = await server.worker();
  await her.post('/me/tickets', TICKET);
  expect(await find('salary')).toHaveLength(1);
  await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
  expect([await find('salary'), await server.rows('caseTexts')]).toEqual([[], []]);
});

test('a number or date is found as it was written in a note', async () => {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { note: 'Agent is on 6222 3333. Hearing 2027-07-01' });
  for (const typed of ['6222 3333', '2027-07-01'])
    expect([typed, await find(typed)]).toEqual([typed, [ticket]]);
});
