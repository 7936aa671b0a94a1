import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CHARITY } from '../testing/client';
import { command, newHub, startCommand } from '../testing/command';
import { emptyFolder, removeFolders } from '../testing/machine';
import { phonePhoto } from '../testing/photos';

afterEach(removeFolders);

async function hubWith(settings) {
  const env = await newHub();
  writeFileSync(join(env.DATA_DIR, 'charity.json'), JSON.stringify({ ...CHARITY, ...settings }));
  return env;
}

test('the logo is made small, shown to staff, backed up and restored, and the new keys reach the app', async () => {
  const categoryDetails = { Sport: { picture: 'sport', name: { id: 'Olahraga' } } };
  const settings = { logo: 'Our logo.JPG', callingCode: '+65', categoryDetails };
  const env = await hubWith(settings);
  writeFileSync(join(env.DATA_DIR, settings.logo), await phonePhoto());
  const [backup, DATA_DIR] = [emptyFolder(), emptyFolder()];
  await command(['backup', backup], env);
  rmSync(env.DATA_DIR, { recursive: true });
  await command(['restore', backup], { DATA_DIR });
  const server = await startCommand('serve', { ...env, DATA_DIR });
  try {
    const { body } = await server.guest.get('/charity');
    expect(body).toMatchObject(settings);
    const { status, headers } = await server.guest.get(`/logos/${body.logoId}`);
    expect([status, headers.get('content-type'), headers.get('content-length') <= 10_000]).toEqual([
      200,
      'image/webp',
      true,
    ]);
    expect((await server.browser().get('/login')).text).toContain(
      `src="/api/logos/${body.logoId}"`,
    );
  } finally {
    await server.stop();
  }
});

test.each([
  [{ logo: 'missing.png' }, 'logo cannot be read as a picture'],
  [{ logo: '../logo.png' }, 'in DATA_DIR itself'],
  [{ callingCode: 65 }, 'callingCode must be a country code in quotes'],
  [{ categoryDetails: { sport: {} } }, 'must be written "Sport"'],
  [{ categoryDetails: { Sport: { picture: 'ball' } } }, 'must be one of social, sport'],
])('%j stops the start, with its cause', async (settings, cause) => {
  expect(await command(['serve'], await hubWith(settings))).toEqual({
    code: 1,
    output: expect.stringContaining(cause),
  });
});
