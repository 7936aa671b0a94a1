import { act, screen, waitFor } from '@testing-library/react-native';
import { cache } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { switcher } from 'expo-screen-capture';
import { AppState } from 'react-native';

import { PIN, TICKET } from '../../../server/testing/client';
import { smallPhoto } from '../../../server/testing/photos';
import { navigator } from '../../navigation/moves';
import { serverForPhone, signIn, start, storedText, tap } from '../../testing/phone';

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

test('going to the camera does not lock Support, and leaves no copy of the photo', async () => {
  const { her, id } = await openHerTicket();
  cache.set('taken', await smallPhoto());
  let finish;
  launchCameraAsync.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await tap('Add a photo');
  await tap('Take a photo');
  await becomes('background');
  await becomes('active');
  await act(async () => finish({ assets: [{ uri: 'taken' }] }));
  await screen.findByText('Show photo');
  expect([...cache.keys()]).toEqual([]);
  const { body } = await her.get(`/tickets/${id}/messages`, undefined, await her.unlock());
  expect(body).toMatchObject([{ photoId: expect.any(String) }]);
});

test('whoever backs out of her camera finds Support locked', async () => {
  await openHerTicket();
  let finish;
  launchCameraAsync.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await tap('Add a photo');
  await tap('Take a photo');
  await becomes('background');
  await becomes('active');
  await act(async () => finish({ assets: null }));
  await screen.findByText('Enter your PIN');
});
