import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode, address) =>
  Object.assign(new Error(`Not now, ${address}`), { responseCode });

/** A real SMTP server on this machine. `answer` gives a code with which to refuse a recipient. */
export async function startInbox({ port = 0, ...options } = {}) {
  const mails = [];
  const logins = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onAuth({ username, password }, _session, done) {
      logins.push(password);
      done(password === 'wrong' ? refusal(535, username) : null, { user: username });
    },
    onRcptTo({ address }, _session, done) {
      const code = self.answer(address);
      done(code && refusal(code, address));
    },
    onData(stream, _session, done) {
      void simpleParser(stream).then(({ to, subject, text }) => {
        mails.push({ to: to.text, subject, text });
        arrivals.emit('mail');
        done();
      }, done);
    },
    ...options,
  });
  // A server that is killed resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const self = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    logins,
    answer: (_address) => undefined,
    async until(isEnough) {
      while (!isEnough(mails)) await once(arrivals, 'mail');
    },
    /** Waits for the next mail to this address, and takes it out. */
    async take(address) {
      const isHers = ({ to }) => to === address;
      await self.until(() => mails.some(isHers));
      return mails.splice(mails.findIndex(isHers), 1)[0];
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return self;
}

/** Whether each person among the owners of these tickets has had a link to one of hers mailed. */
export function everyoneIsAlerted(mails, tickets) {
  const mailed = tickets.filter(({ id }) => mails.some(({ text }) => text.includes(id)));
  return tickets.every(({ profileId }) => mailed.some((each) => each.profileId === profileId));
}

/** A mail server that greets, and then answers a line at a time for ever. */
export async function startDrippingServer() {
  const sockets = [];
  const server = createServer((socket) => {
    sockets.push(socket.on('error', () => undefined));
    socket.write('220 Hello\r\n');
    const drip = setInterval(() => socket.write('250-Still here\r\n'), 100);
    socket.on('close', () => clearInterval(drip)).resume();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    async connections(count) {
      while (sockets.length < count) await once(server, 'connection');
    },
    stop() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}
