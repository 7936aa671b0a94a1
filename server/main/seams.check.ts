import { refreshInput, tokensRecord } from '@contract/accounts';

import type { Context } from '../platform/context';
import { increment } from '../platform/db/counters';
import type { Api } from '../platform/http/typed-routes';

// Never run or bundled. tsc fails here if one of these mistakes starts to compile.

export function mistakes(api: Api, { db }: Context): void {
  // @ts-expect-error: `read` cannot write.
  db.read.deleteFrom('profiles');
  // @ts-expect-error: nor can it be handed to a service that does.
  void increment(db.read, 'memberNo');

  const schema = { body: refreshInput, response: { 200: tokensRecord } };
  // @ts-expect-error: the answer lacks a field of its record.
  api.post('/', { schema }, async () => ({ accessToken: '' }));
  // @ts-expect-error: the body has no such field.
  api.post('/', { schema }, async ({ body }) => void body.email);
}
