import { command, startCharity } from '../testing/command';
import { startInbox } from '../testing/inbox';
import { removeFolders } from '../testing/machine';
import { newSubscription, startPushService } from '../testing/push-service';

let server;
afterEach(async () => {
  await server.stop();
  removeFolders();
});

const ended = (code, words) => ({ code, output: expect.stringMatching(words) });

test('test-mail sends one, or says why it could not', async () => {
  const inbox = await startInbox();
  server = await startCharity({ SMTP_URL: inbox.url });
  const run = () => command(['test-mail', 'Operator@example.org'], server.env);
  expect(await run()).toEqual(ended(0, /has taken a mail/));
  expect((await inbox.take('operator@example.org')).text).toContain(server.env.PUBLIC_URL);
  await inbox.stop();
  expect(await run()).toEqual(ended(1, /^The mail server in SMTP_URL cannot be reached/));
});

test('test-push reaches her phone and her browser, or says why it could not', async () => {
  const push = await startPushService();
  server = await startCharity(push.env);
  const [her, browser] = [await server.worker(), newSubscription()];
  const run = () => command(['test-push', her.email], server.env);
  expect(await run()).toEqual(ended(1, /no phone that takes pushes/));

  await her.allowPush();
  await her.signInAgain();
  await her.post('/me/push-token', browser.address);
  expect(await run()).toEqual(ended(0, /has taken the push/));
  expect(push.sent).toMatchObject([{ to: her.token, body: 'Pushes work.' }]);
  expect(push.webPushes.map(browser.decrypt)).toMatchObject([{ body: 'Pushes work.' }]);

  Object.assign(push, { lateReceipts: 1, receipts: { [her.token]: 'InvalidCredentials' } });
  const withoutKey = await run();
  expect(withoutKey).toEqual(ended(1, /A phone: .*lacks Apple’s or Google’s push key/));
  expect(withoutKey.output).toMatch(/A browser: Its service has taken/);

  push.answer = () => 401;
  expect(await run()).toEqual(ended(1, /^(A (phone|browser): .+\(401\)\.\n){2}$/));
  push.stop();
});
