import { applicationInput, emergencyContactInput, membershipRecord } from '@contract/membership';

import { type Context, today } from '../../platform/context';
import type { Api } from '../../platform/http/typed-routes';
import { apply, changeEmergencyContact, getMembership } from './service';

export function membershipRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/membership',
    { schema: { response: { 200: membershipRecord } } },
    async ({ profileId }) => getMembership(ctx, ctx.db.read, profileId),
  );

  api.patch(
    '/me/emergency-contact',
    { schema: { body: emergencyContactInput.partial(), response: { 200: membershipRecord } } },
    async ({ profileId, body }) => changeEmergencyContact(ctx, profileId, body),
  );

  api.post(
    '/me/membership',
    { schema: { body: applicationInput(() => today(ctx)), response: { 201: membershipRecord } } },
    async ({ profileId, body }, reply) => {
      reply.code(201);
      return apply(ctx, profileId, body);
    },
  );
}
