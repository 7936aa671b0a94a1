import { createTransport } from 'nodemailer';

import { addMs, DAY_MS, type Instant } from '@contract/dates';

import { withDeadline } from './deadline';
import { isLoopback } from './loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** For jobs alone: no answer may wait on the mail server, or reveal that mail was sent. */
  send(mail: Mail, signal: AbortSignal): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  check(): Promise<void>;
  close(): void;
}

const SILENCE_MS = 20_000;
// A server that drips its answer is never silent for long.
const WHOLE_MAIL_MS = 45_000;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

function refusesRecipient({ command, responseCode = 0 }: SmtpError): boolean {
  return command === 'RCPT TO' && responseCode >= 550;
}

function explain(error: SmtpError): string {
  const { code, command, responseCode, message } = error;
  if (code === 'EAUTH' || responseCode === 530) {
    return 'The mail server refuses the user or password in SMTP_URL';
  }
  if (command === 'STARTTLS') {
    return 'The mail server in SMTP_URL offers no STARTTLS, and nothing is sent unencrypted';
  }
  if (command === 'MAIL FROM') return 'The mail server refuses mail from MAIL_FROM';
  if (refusesRecipient(error)) return 'The mail server refuses mail to this address';
  if (responseCode) return 'The mail server refuses the mail';
  if (code === 'ETIMEDOUT' || code === 'EABORT')
    return 'The mail server in SMTP_URL does not answer in time';
  if (/certificate|\b(SSL|TLS)\b/i.test(message)) {
    return 'No safe connection to the mail server in SMTP_URL. Check its certificate, and its port';
  }
  return 'The mail server in SMTP_URL cannot be reached';
}

/** In our words and the server's codes. The server's own words may quote the recipient. */
class MailFailure extends Error {
  /** The server has said, for good, that it takes no mail for this address. */
  readonly isBadRecipient: boolean;

  constructor(error: SmtpError) {
    super(`${explain(error)} (${error.responseCode ?? error.code ?? 'no code'}).`);
    this.isBadRecipient = refusesRecipient(error);
  }
}

/** For a mail with a link that someone is waiting for. */
export function givesUpOnLink(
  { createdAt }: { createdAt: Instant },
  error: Error,
  now: Instant,
): boolean {
  return (error instanceof MailFailure && error.isBadRecipient) || now >= addMs(createdAt, DAY_MS);
}

/** Whoever asks for it waits, since she is to be told why it failed. */
export function sendTestMail(
  { mailer, publicUrl }: { mailer: Mailer; publicUrl: string },
  to: string,
): Promise<void> {
  const mail = { to, subject: 'A test', text: `Mail from ${publicUrl} works.\n` };
  return mailer.send(mail, new AbortController().signal);
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      // A relay on this machine has a certificate that nobody can check, and needs none.
      ...(isLoopback(new URL(url)) ? { ignoreTLS: true } : { requireTLS: true }),
      // Providers limit connections. Trying again is left to the job.
      pool: true,
      maxConnections: 1,
      maxRequeues: 0,
      connectionTimeout: SILENCE_MS,
      greetingTimeout: SILENCE_MS,
      socketTimeout: SILENCE_MS,
    },
    { from },
  );
  const fail = (error: SmtpError): never => {
    throw new MailFailure(error);
  };
  return {
    send: (mail, stop) =>
      withDeadline(WHOLE_MAIL_MS, stop, async (signal) => {
        await transport.sendMail({ ...mail, signal }).catch(fail);
      }),
    check: async () => void (await transport.verify().catch(fail)),
    close: () => transport.close(),
  };
}
