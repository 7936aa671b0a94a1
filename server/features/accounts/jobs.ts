import type { ResetRequest } from '@contract/accounts';
import { addMs, HOUR_MS, type Instant } from '@contract/dates';
import { type ResetLink, resetTokenFor } from '@contract/reset-token';

import type { Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import { givesUpOnLink } from '../../platform/mail';
import { countAttempt } from '../../platform/rate-limits';
import { newToken, sha256 } from '../../platform/secrets';
import { languageFor } from './own-choices';
import { resetMail } from './reset-mail';

const RESET_TOKEN_MS = HOUR_MS;

type LinkRequest = ResetRequest & Pick<ResetLink, 'typed'>;

/** Counts alike whether or not anyone has this email, so nobody learns who has an account. */
export async function mailResetLink(
  trx: Trx,
  { email, ...wishes }: LinkRequest,
  address: string,
  now: Instant,
): Promise<void> {
  await countAttempt(trx, 'resetAddress', address, now);
  await countAttempt(trx, 'resetMail', email, now);
  const profile = await trx
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!profile) return;
  await addJob(trx, resetMailJob, now, { profileId: profile.id, details: JSON.stringify(wishes) });
}

/** Anyone can ask for a link, so their wishes reach only that link, and only until she has an account. */
function linkFor(record: ProfileRow, wishes: Omit<LinkRequest, 'email'>): ResetLink {
  const needsConsent = !record.consentedAt;
  if (record.passwordHash !== null) return { language: record.language, needsConsent };
  return { language: languageFor(record, wishes), needsConsent, typed: wishes.typed };
}

export const resetMailJob: JobKind = {
  name: 'resetMail',
  // The token is made here, so that it is never stored and its hour starts with the mail.
  async run(ctx, { profileId, details }, signal) {
    const mail = await ctx.db.write(async (trx) => {
      const row = await trx
        .selectFrom('profiles')
        .selectAll()
        .where('id', '=', profileId)
        .executeTakeFirst();
      if (!row?.email) return undefined;
      const link = linkFor(row, JSON.parse(details ?? '{}') as Omit<LinkRequest, 'email'>);
      const token = resetTokenFor(link, newToken());
      const expiresAt = addMs(ctx.now(), RESET_TOKEN_MS);
      await trx
        .insertInto('resetTokens')
        .values({ hash: sha256(token), profileId: row.id, expiresAt })
        .execute();
      // A browser sends nothing after the #, so no proxy can log it.
      const url = `${ctx.publicUrl}/reset-password#token=${token}`;
      return { to: row.email, ...resetMail(link, url) };
    });
    if (mail) await ctx.mailer.send(mail, signal);
  },
  givesUp: givesUpOnLink,
};
