import { EventEmitter, once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on this machine. */
export async function startInbox() {
  const mails = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      void simpleParser(stream).then(({ to, subject, text }) => {
        mails.push({ to: to.text, subject, text });
        arrivals.emit('mail');
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    /** Waits for the next mail to this address, and takes it out. */
    async take(address) {
      while (!mails.some(({ to }) => to === address)) await once(arrivals, 'mail');
      return mails.splice(
        mails.findIndex(({ to }) => to === address),
        1,
      )[0];
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
