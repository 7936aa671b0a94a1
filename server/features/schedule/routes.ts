import { scheduleItemRecord } from '@contract/schedule';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/typed-routes';
import { getSchedule } from './service';

export function scheduleRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/schedule',
    { schema: { response: { 200: scheduleItemRecord.array() } } },
    async ({ profileId }) => getSchedule(ctx.db.read, profileId),
  );
}
