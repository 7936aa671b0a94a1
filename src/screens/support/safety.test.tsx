import { act, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, sound } from 'expo-audio';
import { cache } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { switcher } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { PIN, TICKET } from '../../../server/testing/client';
import { smallPhoto } from '../../../server/testing/photos';
import { signOut } from '../../api/accounts';
import { HANDOVER_MS } from '../../constants/timing';
import { navigator } from '../../navigation/moves';
import { serverForPhone, signIn, start, storedText, tap } from '../../testing/phone';
import { TEXTS } from '../../testing/texts';

const server = serverForPhone();

const becomes = (state) =>
  act(async () => {
    for (const [name, listener] of AppState.addEventListener.mock.calls)
      if (name === 'change') listener(state);
  });

async function openHerTicket() {
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await her.put('/me/pin', { pin: PIN });
  AppState.addEventListener.mockClear();
  start();
  await signIn(her);
  expect(switcher.isBlank).toBe(false);
  await act(async () => navigator.navigate('Ticket', { id }));
  for (const key of [...PIN, 'Unlock']) await tap(key);
  await screen.findByText(TICKET.description);
  return { her, id };
}

test('Support is blank in the app switcher, locks when she leaves, and quick exit leaves no way back', async () => {
  await openHerTicket();
  expect(switcher.isBlank).toBe(true);
  await becomes('background');
  await screen.findByText('Enter your PIN');
  expect(screen.queryByText(TICKET.subject)).toBeNull();
  expect(await storedText()).not.toContain(TICKET.subject);
  await becomes('active');
  await tap('Quick exit');
  await waitFor(() => expect(switcher.isBlank).toBe(false));
  expect(navigator.getRootState().routes).toHaveLength(1);
  expect(navigator.getCurrentRoute().name).toBe('Activities');
});

const TAKEN = { assets: [{ uri: 'ImagePicker/taken' }] };
const putInCache = async () => cache.set(TAKEN.assets[0].uri, await smallPhoto());

/** Gives the way to answer the next call of `mock`. */
function held(mock) {
  let answer;
  mock.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (value) => act(async () => answer(value));
}

async function openCamera() {
  const finish = held(launchCameraAsync);
  await tap('Add a photo');
  await tap('Take a photo');
  return finish;
}

async function awayAndBack() {
  await becomes('background');
  await becomes('active');
}

async function later(work) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HANDOVER_MS + 1);
  await work();
  clock.mockRestore();
}

const messagesOf = async ({ her, id }) =>
  (await her.get(`/tickets/${id}/messages`, undefined, await her.unlock())).body;

test('Android’s questions and the camera do not lock Support, and leave no copy of the photo', async () => {
  const ticket = await openHerTicket();
  const answer = held(requestCameraPermissionsAsync);
  const finish = await openCamera();
  await awayAndBack();
  await answer({ granted: true });
  // The picker asks once more by itself.
  await awayAndBack();
  await awayAndBack();
  await putInCache();
  await finish(TAKEN);
  await tap('Send');
  await screen.findByText('Show photo');
  expect([...cache.keys()]).toEqual([]);
  expect(await messagesOf(ticket)).toMatchObject([{ photoId: expect.any(String) }]);
  expect(await storedText()).not.toContain(ticket.id);
});

test('a refused permission is explained, with Support still open', async () => {
  await openHerTicket();
  const answer = held(requestCameraPermissionsAsync);
  await tap('Add a photo');
  await tap('Take a photo');
  await awayAndBack();
  await answer({ granted: false });
  await screen.findByText(TEXTS.en.photoFailed);
});

test.each([
  ['backs out of her camera', (finish) => finish({ assets: null })],
  ['leaves after a picker that never answers', () => later(awayAndBack)],
  [
    'leaves while the photo is made ready',
    async (finish) => {
      await becomes('background');
      await putInCache();
      await finish(TAKEN);
      await waitFor(() => expect(cache.size).toBe(0));
      await later(() => becomes('active'));
    },
  ],
])('whoever %s finds Support locked', async (_name, goOn) => {
  await openHerTicket();
  const finish = await openCamera();
  await awayAndBack();
  await goOn(finish);
  await screen.findByText('Enter your PIN');
});

async function killBehindCamera(pendingResult) {
  const ticket = await openHerTicket();
  await openCamera();
  await putInCache();
  getPendingResultAsync.mockResolvedValueOnce(pendingResult);
  start();
  await screen.findByText('Hello, Sample Worker');
  await act(async () => navigator.navigate('Tabs', { screen: 'Support' }));
  await screen.findByText('Enter your PIN');
  expect(screen.queryByText(/photo/)).toBeNull();
  for (const key of [...PIN, 'Unlock']) await tap(key);
  expect([...cache.keys()]).toEqual([]);
  return ticket;
}

test('a photo whose app was killed behind the camera waits in its ticket, until she sends it', async () => {
  const ticket = await killBehindCamera(TAKEN);
  await screen.findByText(TEXTS.en.photoRecovered);
  await tap(new RegExp(TICKET.subject));
  await screen.findByText('Not sent yet');
  expect(await messagesOf(ticket)).toEqual([]);
  await tap('Send');
  await screen.findByText('Show photo');
  expect(screen.queryByText(TEXTS.en.photoRecovered)).toBeNull();
});

test('one that the phone did not keep is reported', async () => {
  await killBehindCamera(null);
  await screen.findByText(TEXTS.en.lostAtClosing.one.replace('%{count}', '1'));
});

test('the picker’s cache is emptied at a start, and at a sign-out', async () => {
  await putInCache();
  await openHerTicket();
  expect([...cache.keys()]).toEqual([]);
  await putInCache();
  await act(async () => signOut());
  expect([...cache.keys()]).toEqual([]);
});

async function unlockAgain() {
  await becomes('active');
  for (const key of [...PIN, 'Unlock']) await tap(key);
}

test('a voice note is recorded as AAC, stops when she leaves, and leaves no file', async () => {
  const ticket = await openHerTicket();
  const answer = held(requestRecordingPermissionsAsync);
  await tap('Record a voice note');
  await awayAndBack();
  await answer({ granted: true });
  await screen.findByText(/Recording/);
  expect(sound.recording).toMatchObject(
    Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' },
  );
  await becomes('background');
  expect(sound.recording).toBeUndefined();
  await unlockAgain();
  await screen.findByText('Not sent yet');
  expect([...cache.keys()]).toEqual([]);
  expect(await messagesOf(ticket)).toEqual([]);
  await tap('Send');
  await waitFor(() => expect(screen.queryByText(/Not sent yet|Sending/)).not.toBeOnTheScreen());

  await tap('Listen');
  await screen.findByText(TEXTS.en.othersMayHear);
  expect(sound.playing).toBeUndefined();
  await tap('Listen');
  await waitFor(() => expect(sound.playing).toBeDefined());
  await tap('Quick exit');
  expect(sound.playing).toBeUndefined();
  expect([...cache.keys()]).toEqual([]);
  expect(await messagesOf(ticket)).toMatchObject([{ voiceId: expect.any(String) }]);
});

test('a refused microphone is explained, with Support still open', async () => {
  await openHerTicket();
  const answer = held(requestRecordingPermissionsAsync);
  await tap('Record a voice note');
  await awayAndBack();
  await answer({ granted: false });
  await screen.findByText(TEXTS.en.microphoneRefused);
});

test('locked, she asks for urgent help with pictures', async () => {
  const { her } = await openHerTicket();
  await tap('Quick exit');
  await act(async () => navigator.navigate('Tabs', { screen: 'Support' }));
  await tap(TEXTS.en.tellWithPictures);
  await tap(TEXTS.en.problems.Hurt, 'checkbox');
  await tap('Continue');
  await tap('Send');
  await screen.findByText(TEXTS.en.ticketReceived);
  const [ticket] = (await her.get('/me/tickets', undefined, await her.unlock())).body;
  expect(ticket).toMatchObject({ problems: ['Hurt'], urgency: 'Urgent' });
});
