import { ECDH } from 'node:crypto';

import { z } from 'zod';

import { problem, requiredText } from '@contract/fields';
import type { PushAddress } from '@contract/notices';

import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { DeviceRow } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { isWebPushAddress } from '../../platform/push/web';
import { sha256 } from '../../platform/secrets';

const LONGEST_TOKEN = 2000;
const EXPO_TOKEN = /^Expo(nent)?PushToken\[[^\s\]]{1,200}\]$/;

function isPublicKey(key: string): boolean {
  try {
    return ECDH.convertKey(key, 'prime256v1', 'base64url', 'base64url', 'uncompressed') === key;
  } catch {
    return false;
  }
}

export const pushAddressInput = z
  .object({
    token: requiredText.max(LONGEST_TOKEN, problem('TOO_LONG')),
    keys: z
      .object(
        {
          p256dh: requiredText.refine(isPublicKey, problem('INVALID')),
          auth: requiredText.regex(/^[\w-]{22}$/, problem('INVALID')),
        },
        problem('INVALID'),
      )
      .optional(),
  })
  .refine(({ token, keys }) => (keys ? isWebPushAddress(token) : EXPO_TOKEN.test(token)), {
    path: ['token'],
    ...problem('INVALID'),
  });

/** A sign-in has one device, and a device one sign-in: the last that named it. */
export function registerDevice(
  ctx: Context,
  session: Pick<DeviceRow, 'profileId' | 'sessionId'>,
  address: PushAddress,
): Promise<void> {
  const hash = sha256(address.token);
  return ctx.db.write(async (trx) => {
    // Read here, since a sign-out may have got in after the request's token was checked.
    const { expiresAt } = await trx
      .selectFrom('refreshTokens')
      .select((eb) => eb.fn.max('expiresAt').as('expiresAt'))
      .where((eb) => eb.and(session))
      .executeTakeFirstOrThrow();
    if (!expiresAt) throw new Refusal('UNAUTHORIZED');
    await trx
      .deleteFrom('pushDevices')
      .where((eb) => eb.or({ hash, sessionId: session.sessionId }))
      .execute();
    const carrier = address.keys ? 'web' : 'expo';
    await trx
      .insertInto('pushDevices')
      .values({ ...session, hash, carrier, address: JSON.stringify(address), expiresAt })
      .execute();
  });
}

/** With `hash`, only if the sign-in still has that token. */
export async function dropDevice(
  trx: Trx,
  device: { sessionId: string; hash?: string },
): Promise<void> {
  await trx
    .deleteFrom('pushDevices')
    .where((eb) => eb.and(device))
    .execute();
}
