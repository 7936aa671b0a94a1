import { startInbox } from '../testing/inbox';
import { smtpMailer } from './mail';

const MAIL = { to: 'her@example.org', subject: 'Subject', text: 'Text' };
let inbox;
let mailer;
afterEach(async () => {
  mailer.close();
  await inbox.stop();
});

async function connectTo(start, options?) {
  inbox = await startInbox(options);
  mailer = smtpMailer(inbox.url.replace('smtp://127.0.0.1', start), 'hub@example.org');
}
const send = () => mailer.send(MAIL, new AbortController().signal);

// The mailer does not know this spelling of loopback, so it stands for a server elsewhere.
test.each([
  ['smtp://user:secret@[::ffff:127.0.0.1]', {}, 'offers no STARTTLS'],
  ['smtp://user:secret@[::ffff:127.0.0.1]', { disabledCommands: [] }, 'Check its certificate'],
  ['smtps://user:secret@127.0.0.1', {}, 'No safe connection'],
])('%s with %j gets neither password nor mail', async (start, options, cause) => {
  await connectTo(start, options);
  await expect(mailer.check()).rejects.toThrow(cause);
  await expect(send()).rejects.toThrow(cause);
  expect([inbox.logins, inbox.mails]).toEqual([[], []]);
});

test('a relay on this machine works, although nobody can check its certificate', async () => {
  await connectTo('smtp://user:p%40ss@127.0.0.1', { disabledCommands: [] });
  await send();
  expect([inbox.logins, inbox.mails]).toMatchObject([['p@ss'], [{ to: MAIL.to }]]);
});

test('a wrong password is found without sending anything', async () => {
  await connectTo('smtp://user:wrong@127.0.0.1');
  await expect(mailer.check()).rejects.toThrow('refuses the user or password in SMTP_URL (535)');
});
