import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';

import { PASSWORD } from '../server/testing/client';
import { startCharity } from '../server/testing/command';
import { removeFolders } from '../server/testing/machine';
import { api, publicApi } from './api/client';
import { queryClient } from './api/query-client';
import { App } from './app';

// The whole app, with the phone's own modules, against the built server.

configure({ asyncUtilTimeout: 20_000 });
const user = userEvent.setup();
const tap = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
let server;

beforeAll(async () => {
  server = await startCharity();
  for (const { defaults } of [api, publicApi])
    Object.assign(defaults, { baseURL: `${server.url}/api`, adapter: 'http' });
});
afterAll(async () => {
  await server.stop();
  removeFolders();
});
beforeEach(() => AsyncStorage.clear());

function start() {
  queryClient.clear();
  return render(<App />);
}

async function signIn(her) {
  await tap('Sign in');
  await user.paste(await screen.findByLabelText('Email'), her.email);
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
  await screen.findByText('Nothing booked yet');
}

test('she signs in and books, and after a restart without a network the booking is there', async () => {
  const [her, id] = [await server.worker(), await server.staff.activity()];
  const first = start();
  await signIn(her);
  await tap('Activities', 'tab');
  await tap(/Sample activity/);
  await tap('Book');
  await tap('Yes, book');
  await screen.findByText('You are booked');
  await screen.findByText('19 seats left');
  expect((await her.get('/me/schedule')).body).toMatchObject([{ activityId: id }]);

  const { refreshToken } = JSON.parse(keychain.get('tokens'));
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(refreshToken);

  first.unmount();
  const { baseURL } = api.defaults;
  for (const { defaults } of [api, publicApi])
    defaults.baseURL = server.env.SMTP_URL.replace('smtp', 'http');
  start();
  await screen.findByText('Sample activity');
  await screen.findByText('Offline — showing saved data');

  for (const { defaults } of [api, publicApi]) defaults.baseURL = baseURL;
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true }));
  await waitFor(() => expect(screen.queryByText('Offline — showing saved data')).toBeNull());
});

test('My Schedule shows a booking that the organiser cancelled', async () => {
  const [her, id] = [await server.worker(), await server.staff.activity()];
  start();
  await signIn(her);
  await her.post(`/activities/${id}/bookings`);
  await server.staff.must(`/activities/${id}/cancel`);
  await tap('My Schedule');
  await screen.findByText('Cancelled by organiser');
  // A phone throws on text outside a Text; a browser and this renderer let it pass.
  const holdsLooseText = ({ type, children }) =>
    type === 'View' && children.some((child) => typeof child === 'string');
  expect(screen.root.findAll(holdsLooseText).length).toBe(0);
});

test('tokens that outlived an uninstall are thrown away', async () => {
  const { accessToken, refreshToken } = await server.worker();
  keychain.set('tokens', JSON.stringify({ accessToken, refreshToken }));
  start();
  await screen.findByText('Browse as guest');
  expect(keychain.size).toBe(0);
});
