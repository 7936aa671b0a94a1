import type { RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, an API route needs a worker's token and a staff page needs a staff session. */
    access?: 'public' | 'guestsToo' | 'caseworker';
  }
  interface FastifyRequest {
    /** Empty for a guest, and so matches no record. */
    profileId: string;
  }
}

export interface ById {
  Params: { id: string };
}

/** Ignores who is asking. */
export const PUBLIC = { config: { access: 'public' } } as const;

/** Serves guests, but refuses a bad token so that the app refreshes it. */
export const GUESTS_TOO = { config: { access: 'guestsToo' } } as const;

export const CASEWORKER = { config: { access: 'caseworker' } } as const;

/** Only the fields of `record` are sent, whatever else the service's answer holds. */
export function answers(record: z.ZodType): Pick<RouteShorthandOptions, 'schema'> {
  return { schema: { response: { '2xx': z.toJSONSchema(record, { target: 'openapi-3.0' }) } } };
}
