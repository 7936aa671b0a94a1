import { resetTokenFor } from '@contract/accounts';
import { addMs, DAY_MS, HOUR_MS } from '@contract/dates';

import type { JobKind } from '../../platform/jobs/jobs';
import { MailFailure } from '../../platform/mail';
import { newToken, sha256 } from '../../platform/secrets';
import { resetMail } from './reset-mail';

const RESET_TOKEN_MS = HOUR_MS;

export const resetMailJob: JobKind = {
  name: 'resetMail',
  // The token is made here, so that it is never stored and its hour starts with the mail.
  async run(ctx, { profileId }, signal) {
    const profile = await ctx.db.write(async (trx) => {
      const row = await trx
        .selectFrom('profiles')
        .select(['id', 'email', 'language'])
        .where('id', '=', profileId)
        .executeTakeFirst();
      if (!row) return undefined;
      const token = resetTokenFor(row.language, newToken());
      const expiresAt = addMs(ctx.now(), RESET_TOKEN_MS);
      await trx
        .insertInto('resetTokens')
        .values({ hash: sha256(token), profileId: row.id, expiresAt })
        .execute();
      return { ...row, token };
    });
    if (!profile) return;
    // A browser sends nothing after the #, so no proxy can log it.
    const link = `${ctx.publicUrl}/reset-password#token=${profile.token}`;
    await ctx.mailer.send({ to: profile.email, ...resetMail(profile.language, link) }, signal);
  },
  givesUp: ({ createdAt }, error, now) =>
    (error instanceof MailFailure && error.isBadRecipient) || now >= addMs(createdAt, DAY_MS),
};
