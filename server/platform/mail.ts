import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Returns at once: no answer may wait on the mail server, or reveal that mail was sent. */
  send(mail: Mail): void;
  /** Resolves when every mail so far has been sent or has failed. */
  idle(): Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;

export function smtpMailer(url: string, from: string, onFailure: (why: string) => void): Mailer {
  const transport = createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  const sending = new Set<Promise<unknown>>();
  return {
    send(mail) {
      const delivery = transport
        .sendMail(mail)
        // Only codes are reported, because a mail server's own words may quote the recipient.
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) =>
          onFailure(
            `The mail "${mail.subject}" was not sent: ${code} ${responseCode ?? ''}`.trim(),
          ),
        )
        .finally(() => sending.delete(delivery));
      sending.add(delivery);
    },
    async idle() {
      await Promise.all(sending);
    },
  };
}
