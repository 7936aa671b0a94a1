import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';

import { serverForPhone, signIn, start, storedText, tap, user } from '@/testing/phone';

import { navigator } from '../navigation/moves';
import firstRelease from '../testing/saved-by-0.1.0.json';
import secondRelease from '../testing/saved-by-0.2.0.json';

const server = serverForPhone();

async function signedInWithBooking() {
  const her = await server.worker();
  await her.post(`/activities/${await server.staff.activity()}/bookings`);
  start();
  await signIn(her);
  await waitFor(async () => expect(await storedText()).toContain('Sample activity'));
  return her;
}

test('a keychain that cannot be read signs nobody out, and is read again', async () => {
  const her = await signedInWithBooking();
  await her.post(`/activities/${await server.staff.activity({ title: 'Booked since' })}/bookings`);
  keychain.isLocked = true;
  start();
  await screen.findByText('Sample activity');
  await screen.findByText(/cannot open your sign-in now/);

  keychain.isLocked = false;
  await tap('My Schedule');
  await screen.findByText('Booked since');
});

test.each([
  [/^account$/, 'Browse as guest'],
  [/schedule$/, 'No connection, try again'],
])('a failed read of %s deletes nothing', async (name, shown) => {
  await signedInWithBooking();
  server.beReachable(false);
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    name.test(key) ? Promise.reject(new Error('Unreadable')) : read(key),
  );
  start();
  await screen.findByText(shown);
  AsyncStorage.getItem.mockImplementation(read);
  expect(screen.queryByText('Sample activity')).toBeNull();
  start();
  await screen.findByText('Sample activity');
  expect(keychain.has('tokens')).toBe(true);
});

test('tokens that outlived an uninstall are thrown away', async () => {
  const { accessToken, refreshToken } = await server.worker();
  keychain.set('tokens', JSON.stringify({ accessToken, refreshToken }));
  start();
  await screen.findByText('Browse as guest');
  expect(keychain.size).toBe(0);
});

/** Opens the app with no signal on what an earlier release saved, at a time soon after. */
async function openSaved({ tokens, ...stored }, now, check) {
  keychain.set('tokens', tokens);
  await AsyncStorage.multiSet(Object.entries(stored));
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'nextTick',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'performance',
      'hrtime',
    ],
  });
  server.beReachable(false);
  try {
    start();
    await check();
  } finally {
    jest.useRealTimers();
  }
}

test('what release 0.1.0 saved opens whole, offline', () =>
  openSaved(firstRelease, '2027-01-06', async () => {
    await screen.findByText('Hello, Sample Member');
    await screen.findByText('Waitlisted: position 1');
    await tap(/Morning dance class/);
    await screen.findByText('You are booked');
    await screen.findByText(/Easy steps/);
    await act(async () => navigator.navigate('Membership'));
    await screen.findByText('M00001');
    await act(async () => navigator.navigate('Tabs', { screen: 'Support' }));
    await screen.findByText('My salary is late');
    await tap('Finish');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Words that 0.1.0 kept');
    await user.paste(screen.getByLabelText('Subject'), 'Edited since');
    await tap('Back');
    expect(await screen.findAllByText('Not sent yet')).toHaveLength(1);
  }));

test('what release 0.2.0 saved opens whole, offline', () =>
  openSaved(secondRelease, '2027-01-07', async () => {
    await screen.findByText('Hello, Sample Member');
    await screen.findByText(/The trainer is away/);
    await tap(/Welcome lunch for newcomers/);
    await screen.findByText('You are booked');
    await screen.findByText(/New here\?/);
    await act(async () => navigator.navigate('Membership'));
    await screen.findByText('M00001');
    await act(async () => navigator.navigate('Tabs', { screen: 'Courses' }));
    await screen.findByText('Computer basics');
    await act(async () => navigator.navigate('Tabs', { screen: 'Support' }));
    await screen.findByText('My salary is late');
    await tap('Finish');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Words that 0.2.0 kept');
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('My day off');
  }));
