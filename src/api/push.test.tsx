import { act, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { AppState } from 'react-native';

import { connect } from '../../server/platform/db/sqlite/connection';
import { navigator, startOver } from '../navigation/moves';
import { serverForPhone, signIn, start, tap } from '../testing/phone';
import { signOut } from './accounts';

const server = serverForPhone();

const OFFER = 'Shall we tell you if it is cancelled or moved?';

/** Whose sign-in the server has this phone's token under. */
function owners() {
  const sqlite = connect(server.env.DATA_DIR);
  const rows = sqlite.prepare('select profileId from pushDevices where address = ?').pluck();
  const ids = rows.all(JSON.stringify({ token: phone.token }));
  sqlite.close();
  return ids;
}

const registeredTo = (...people) =>
  waitFor(() => expect(owners()).toEqual(people.map(({ id }) => id)));
const open = (...route) => act(async () => navigator.navigate(...route));
const openProfile = () => open('Tabs', { screen: 'Profile' }, { pop: true });
const tapOf = ({ data }) => ({ notification: { request: { content: { data } } } });
const comeBack = () =>
  act(async () => {
    const [, listener] = AppState.addEventListener.mock.calls.findLast(
      ([name]) => name === 'change',
    );
    for (const state of ['background', 'active']) listener(state);
  });

/** She signs in, books, and is then offered pushes. */
async function firstBooking() {
  const [her, id] = [await server.worker(), await server.staff.activity()];
  start();
  await signIn(her);
  await open('Activity', { id });
  await tap('Book');
  expect(screen.queryByText(OFFER)).toBeNull();
  await tap('Yes, book');
  await screen.findByText(OFFER);
  expect([phone.timesAsked, phone.tokensAsked]).toEqual([0, 0]);
  return { her, id };
}

async function pushAbout(id, venue) {
  const count = server.push.sent.length;
  await (await server.staff.form(`/activities/${id}`)).send({ venue });
  await server.push.until(() => server.push.sent.length > count);
  return server.push.sent.at(-1);
}

test('granted: a tap opens its screen, from a cold start too, and never for another account', async () => {
  const { her, id } = await firstBooking();
  await tap('Yes, tell me');
  await registeredTo(her);
  await openProfile();
  const first = await pushAbout(id, 'Garden');
  expect([first.to, first.channelId]).toEqual([phone.token, phone.channel]);
  await act(async () => phone.onTap(tapOf(first)));
  await screen.findByText(/Now: Garden\sBefore: Hall/);
  await waitFor(() =>
    expect(navigator.getCurrentRoute()).toMatchObject({ name: 'Activity', params: { id } }),
  );
  await waitFor(async () => expect(await her.notices()).toMatchObject([{ read: true }]));

  const second = await pushAbout(id, 'Roof');
  phone.lastTap = tapOf(second);
  start();
  await waitFor(() =>
    expect(navigator.getCurrentRoute()).toMatchObject({ name: 'Activity', params: { id } }),
  );

  const other = await server.worker();
  await other.post(`/activities/${id}/bookings`);
  await server.staff.must(`/activities/${id}/message`, { body: 'For both' });
  await act(async () => (signOut(), startOver('Welcome')));
  await waitFor(() =>
    expect(phone).toMatchObject({ isListening: false, registersByItself: false }),
  );
  await registeredTo();
  await signIn(other);
  await registeredTo(other);
  const [hers] = await her.notices();
  await act(async () => phone.onTap(tapOf({ data: { noticeId: hers.id } })));
  await screen.findByText('Mark all as read');
  expect([navigator.getCurrentRoute().name, phone.timesAsked]).toEqual(['Updates', 1]);
});

test('a push that comes while the app is open shows on Home', async () => {
  const { her, id } = await firstBooking();
  await tap('Yes, tell me');
  await registeredTo(her);
  await tap('Back');
  await screen.findByText('Hall');
  await pushAbout(id, 'Garden');
  await act(() => phone.handler.handleNotification());
  await screen.findByText(/Now: Garden$/);
});

test('denied: no token is made, she is not asked again, and Profile says why', async () => {
  phone.answer = 'denied';
  const { id } = await firstBooking();
  await tap('Yes, tell me');
  await waitFor(() => expect(screen.queryByText(OFFER)).not.toBeOnTheScreen());
  await server.staff.must(`/activities/${id}/cancel`, { reason: 'Weather' });
  start();
  await screen.findByText(/Because of the weather/);
  await openProfile();
  await screen.findByText(/This phone blocks them/);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect([phone.timesAsked, phone.tokensAsked, owners()]).toEqual([1, 0, []]);
});

test('an older Android allows them by itself, and still no token is made until she says yes', async () => {
  phone.permission = 'granted';
  const { her } = await firstBooking();
  await tap('Not now');
  await openProfile();
  expect(await screen.findByRole('switch')).not.toBeChecked();
  expect(phone.tokensAsked).toBe(0);
  await tap('Notifications', 'switch');
  await registeredTo(her);
  await tap('Notifications', 'switch');
  await registeredTo();
});

test('withdrawn in the phone’s settings, the token ends when she comes back', async () => {
  const { her } = await firstBooking();
  await tap('Yes, tell me');
  await registeredTo(her);
  phone.permission = 'denied';
  await comeBack();
  await registeredTo();
  phone.permission = 'granted';
  await comeBack();
  await registeredTo(her);
});

test.each(['Expo', 'our server'])(
  'a registration that fails at %s is tried again at the next launch',
  async (where) => {
    const { her } = await firstBooking();
    const { token } = phone;
    if (where === 'Expo') phone.token = undefined;
    else server.beReachable(false);
    await tap('Yes, tell me');
    await openProfile();
    await screen.findByText(/This is not working yet/);
    screen.unmount();
    phone.token = token;
    server.beReachable(true);
    expect(owners()).toEqual([]);
    start();
    await registeredTo(her);
  },
);

test('turned off with no signal, the phone stops listening, and her no is not the next person’s', async () => {
  const { her, id } = await firstBooking();
  await tap('Yes, tell me');
  await registeredTo(her);
  await openProfile();
  server.beReachable(false);
  await tap('Notifications', 'switch');
  await waitFor(() => expect(phone.isListening).toBe(false));

  server.beReachable(true);
  const other = await server.worker();
  await other.post(`/activities/${id}/bookings`);
  await act(async () => (signOut(), startOver('Welcome')));
  await signIn(other);
  await open('Activity', { id });
  await screen.findByText(OFFER);
});

test('she turns off pushes for news alone', async () => {
  const { her } = await firstBooking();
  await tap('Yes, tell me');
  await openProfile();
  await tap('News from the charity', 'switch');
  await screen.findByRole('switch', {
    name: 'News from the charity',
    checked: false,
    disabled: false,
  });
  expect((await her.get('/me/profile')).body.newsPushes).toBe(false);
  await registeredTo(her);
});
