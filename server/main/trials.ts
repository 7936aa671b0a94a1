import type { PushAddress } from '@contract/notices';

import type { Context } from '../platform/context';
import { SetupError } from '../platform/errors';

// For the operator, to see whether the settings work. Each gives what to print.

const PUSH_LASTS_SECONDS = 600;
const NEVER = new AbortController().signal;

export async function tryMail(ctx: Context, to: string): Promise<string> {
  await ctx.mailer
    .send({ to, subject: 'A test', text: `Mail from ${ctx.publicUrl} works.\n` }, NEVER)
    .catch((error: Error) => Promise.reject(new SetupError(error.message)));
  return `The mail server has taken a mail for ${to}. Check that it arrives, and not as spam.`;
}

export async function tryPush(ctx: Context, email: string): Promise<string> {
  const devices = await ctx.db.read
    .selectFrom('pushDevices')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['carrier', 'address'])
    .where('email', '=', email)
    .execute();
  if (devices.length === 0)
    throw new SetupError(
      `${email} has no phone that takes pushes. Sign in to the app, and turn them on under Profile.`,
    );
  const lines: string[] = [];
  for (const { carrier, address } of devices) {
    const push = {
      to: JSON.parse(address) as PushAddress,
      title: 'A test',
      body: 'Pushes work.',
      data: { noticeId: '0' },
      ttlSeconds: PUSH_LASTS_SECONDS,
    };
    const [outcome] = await ctx.carriers[carrier]
      .send([push], NEVER)
      .catch((error: Error) => [{ status: 'failed', cause: error.message }]);
    const kind = carrier === 'expo' ? 'A phone' : 'A browser';
    if (outcome?.status === 'sent')
      lines.push(`${kind}: its service has taken the push. Check that it arrives.`);
    else
      throw new SetupError(
        [
          ...lines,
          `${kind}: ${outcome && 'cause' in outcome ? outcome.cause : 'its service no longer knows it.'}`,
        ].join('\n'),
      );
  }
  return lines.join('\n');
}
