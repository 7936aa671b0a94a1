import { postRecord } from '@contract/posts';
import { onlyIn } from '@contract/translations';

import type { Context } from '../../platform/context';
import { GUESTS_TOO } from '../../platform/http/route-options';
import type { Api } from '../../platform/http/typed-routes';
import { languageQuery } from '../listings/words';
import { listPosts } from './service';

export function postRoutes(api: Api, ctx: Context): void {
  api.get(
    '/posts',
    {
      ...GUESTS_TOO,
      schema: { querystring: languageQuery, response: { 200: postRecord.array() } },
    },
    async ({ profileId, query }) => onlyIn(await listPosts(ctx, profileId), query.language),
  );
}
