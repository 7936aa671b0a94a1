import type { Context } from '../../platform/context';
import type { Mail } from '../../platform/mail';

/** Mail is not private, so this holds a link and nothing about her or what she wrote. */
export function dutyMail(ctx: Context, ticketId: string): Mail {
  return {
    to: ctx.charity.dutyEmail,
    subject: 'An urgent ticket is waiting',
    text: `Sign in as a caseworker to read it:\n\n${ctx.publicUrl}/staff/tickets/${ticketId}\n`,
  };
}
