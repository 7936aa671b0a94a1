import { DAY, HOUR, MINUTE } from '../server/testing/client';
import { expect, test } from './fixtures';

// A full activity, a seat that she gives up, and the minute in which booking opens.

/** An activity with one seat, which `holder` has. */
async function fullActivity(server, fields = {}) {
  const path = `/activities/${await server.staff.activity({ capacity: '1', ...fields })}`;
  const holder = await server.worker();
  const { id } = (await holder.post(`${path}/bookings`)).body;
  const free = () => holder.post(`/bookings/${id}/cannot-come`);
  return { path, holder, free, cancel: () => holder.delete(`/bookings/${id}`) };
}

async function join(phone) {
  await phone.tap('Join the waitlist');
  await phone.tap('Yes, join');
}

test('she waits, hears of a new fee, sees her place on Home and offline, and can leave', async ({
  phone,
  server,
}) => {
  const { path } = await fullActivity(server);
  await (await server.worker()).post(`${path}/waitlist`);
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open(path);
  await phone.button('Join the waitlist').dblclick();
  await phone.button('Yes, join').dblclick();
  await phone.sees('Waitlisted: position 2');
  await server.staff.must(path, { fee: '5' });
  await phone.open('/home');
  await phone.card('The fee has changed').click();
  await expect.poll(her.notices).toMatchObject([{ fee: 5, read: true }]);

  await phone.loseSignal();
  for (const screen of ['/home', '/activities', path]) {
    await phone.open(screen);
    await phone.sees('Waitlisted: position 2');
    expect(await phone.words()).not.toMatch(/Cancelled|Booked/);
  }
  await expect(phone.button('Leave the waitlist')).toBeDisabled();
  await phone.regainSignal();
  await phone.tap('Leave the waitlist');
  await phone.tap('Yes, leave');
  await expect(phone.button('Join the waitlist')).toBeEnabled();
  expect((await her.get(path)).body.myWaitlistPos).toBeNull();
});

test('a seat from the waitlist is news, and goes back with one button inside 24 hours', async ({
  phone,
  server,
}) => {
  const { path, free } = await fullActivity(server, { startsIn: 5 * HOUR });
  const [her, next] = [await server.worker(), await server.worker()];
  for (const person of [her, next]) await person.post(`${path}/waitlist`);
  await free();
  await phone.signIn(her);
  await phone.card('You have a seat now').click();
  await phone.sees('You are booked');
  expect(await phone.words()).not.toMatch(/can’t come|cancel/i);
  await phone.tap('Give my seat back');
  await phone.tap('Yes, give it back');
  await expect(phone.button('Join the waitlist')).toBeEnabled();
  expect((await next.get(path)).body.myBooking).toMatchObject({ fromWaitlist: true });
});

test('whoever loses the last seat is told so, and can then wait', async ({ phone, server }) => {
  const path = `/activities/${await server.staff.activity({ capacity: '1' })}`;
  await phone.signIn(await server.worker());
  await phone.open(path);
  await phone.tap('Book');
  await (await server.worker()).post(`${path}/bookings`);
  await phone.tap('Yes, book');
  await phone.sees('This activity just filled up.');
  await join(phone);
  await phone.sees('Waitlisted: position 1');
  await expect(phone.text('This activity just filled up.')).toHaveCount(0);
});

test('a seat that comes free as she joins is offered, and not booked unasked', async ({
  phone,
  server,
}) => {
  const { path, cancel } = await fullActivity(server);
  await phone.signIn(await server.worker());
  await phone.open(path);
  await phone.tap('Join the waitlist');
  await cancel();
  await phone.tap('Yes, join');
  await phone.sees('A seat is free now. You can book it.');
  await phone.book();
  await phone.sees('You are booked');
});

test('with the answer lost and a seat given meanwhile, she sees the seat', async ({
  phone,
  server,
  page,
}) => {
  const { path, cancel } = await fullActivity(server);
  await phone.signIn(await server.worker());
  await phone.open(path);
  await phone.tap('Join the waitlist');
  await phone.loseAnswerTo('/waitlist');
  await phone.tap('Yes, join');
  await phone.sees('No connection, try again');
  await cancel();
  await page.unrouteAll();
  await phone.sees('You are booked');
  await expect(phone.button('Give my seat back')).toBeEnabled();
});

test('a stale screen that asks to wait for a seat that she has shows the seat', async ({
  phone,
  server,
}) => {
  const { path, cancel } = await fullActivity(server);
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open(path);
  await phone.tap('Join the waitlist');
  await her.post(`${path}/waitlist`);
  await cancel();
  await phone.tap('Yes, join');
  await phone.sees('You are booked');
  expect(await phone.words()).not.toMatch(/cannot do this|Waitlisted/);
});

test('once booking closes she is told that no seat came free', async ({ phone, server }) => {
  const { path } = await fullActivity(server);
  const her = await server.worker();
  await her.post(`${path}/waitlist`);
  server.sql(
    `update activities set bookingClosesAt = '${new Date(Date.now() - HOUR).toISOString()}', bookedCount = 3`,
  );
  await phone.signIn(her);
  await phone.card('No seat came free in time').click();
  await expect(phone.button('Booking closed')).toBeDisabled();
  await phone.sees('No seat came free in time');
  expect(await phone.words()).not.toMatch(/Waitlisted|-\d seat/);
});

test('I can’t come frees her seat, which she gets back only while it is free', async ({
  phone,
  server,
}) => {
  const { path, holder } = await fullActivity(server, { startsIn: 5 * HOUR });
  const sayIt = async () => {
    await phone.tap('I can’t come');
    await phone.sees('That is OK. Your seat goes to someone else. You may not get it back.');
    await phone.tap('Yes, tell them');
    await phone.sees('1 seat left');
  };
  await phone.signIn(holder);
  await phone.open(path);
  await sayIt();
  await phone.tap('I can come now');
  await phone.sees('You are booked');
  await sayIt();
  await expect(phone.button('I can come now')).toBeEnabled();
  await (await server.worker()).post(`${path}/bookings`);
  await phone.tap('I can come now');
  await phone.sees('All seats are taken now.');
  await join(phone);
  await phone.sees('Waitlisted: position 1');
  await phone.tap('Leave the waitlist');
  await phone.tap('Yes, leave');
  await phone.sees('Staff know that you can’t come.');
});

for (const [clock, error] of [
  ['fast', 5 * MINUTE],
  ['slow', -5 * MINUTE],
]) {
  test(`Book enables itself as booking opens, on a phone whose clock is ${clock}`, async ({
    phone,
    server,
    page,
  }) => {
    const path = `/activities/${await server.staff.activity({ startsIn: 5 * DAY, opensDaysBefore: '1' })}`;
    const opensAt = Date.parse((await server.guest.get(path)).body.bookingOpensAt);
    await phone.signIn(await server.worker());
    // The server's own clock cannot be moved, so its answers say that it is three minutes to nine.
    let shift = opensAt - 3 * MINUTE - Date.now();
    await page.route('**/api/**', async (route) => {
      const response = await route.fetch();
      const date = new Date(Date.now() + shift).toUTCString();
      await route.fulfill({ response, headers: { ...response.headers(), date } });
    });
    await page.clock.install({ time: Date.now() + shift + error });
    await phone.open('/activities');
    await phone.card(/20 seats left.*Booking opens .*9:00\spm/).click();
    await expect(phone.button('Book')).toBeDisabled();
    await page.waitForLoadState('networkidle');
    shift += 3 * MINUTE;
    await page.clock.fastForward(3 * MINUTE);
    await phone.book();
    await phone.sees('Booking is not open yet.');
    server.sql('update activities set bookingOpensAt = null');
    await phone.book();
    await phone.sees('You are booked');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
