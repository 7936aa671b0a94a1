import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { keychain } from 'expo-secure-store';

import { PASSWORD } from '../../server/testing/client';
import { startCharity } from '../../server/testing/command';
import { removeFolders } from '../../server/testing/machine';
import { startPushService } from '../../server/testing/push-service';
import { api, publicApi } from '../api/client';
import { queryClient } from '../api/query-client';
import { App } from '../app';

// React takes a stack trace for each element, and Jest has made those a hundred frames deep.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
export const user = userEvent.setup();

export async function tap(name, role = 'button') {
  // An open dialog's button comes after the one that opened it.
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  // A dialog takes no taps at first.
  await waitFor(() => {
    for (let part = target; part; part = part.parent)
      if (part.type === 'View') expect(part).not.toHaveStyle({ pointerEvents: 'none' });
  });
  await user.press(target);
}

/** The built server, which the app can be cut off from. Each test starts on a wiped phone. */
export function serverForPhone() {
  const server = {
    beReachable(isReachable) {
      const url = isReachable ? server.url : server.env.SMTP_URL.replace('smtp', 'http');
      for (const { defaults } of [api, publicApi])
        Object.assign(defaults, { baseURL: `${url}/api`, adapter: 'http' });
    },
  };
  beforeAll(async () => {
    const push = await startPushService();
    Object.assign(server, await startCharity(push.env), { push });
  });
  afterAll(async () => {
    await server.stop();
    server.push.stop();
    removeFolders();
  });
  beforeEach(async () => {
    server.beReachable(true);
    keychain.clear();
    const token = `ExponentPushToken[${Math.random()}]`;
    Object.assign(phone, {
      permission: 'undetermined',
      answer: 'granted',
      token,
      timesAsked: 0,
      tokensAsked: 0,
      channel: undefined,
    });
    await AsyncStorage.clear();
  });
  return server;
}

/** Starts the app, or starts it again, with only what is in storage. */
export function start() {
  if (!screen.isDetached) screen.unmount();
  queryClient.clear();
  render(<App />);
}

export async function signIn(her) {
  await tap('Sign in');
  await user.paste(await screen.findByLabelText('Email'), her.email);
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
  await screen.findByText('Hello, Sample Worker');
}

export async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
