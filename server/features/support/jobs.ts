import type { JobKind } from '../../platform/jobs/jobs';

/** Mail is not private, so this holds a link and nothing about her or what she wrote. */
export const dutyMailJob: JobKind = {
  name: 'dutyMail',
  run: (ctx, { recordId }, signal) =>
    ctx.mailer.send(
      {
        to: ctx.charity.dutyEmail,
        subject: 'An urgent ticket is waiting',
        text: `Sign in as a caseworker to read it:\n\n${ctx.publicUrl}/staff/tickets/${recordId}\n`,
      },
      signal,
    ),
};
