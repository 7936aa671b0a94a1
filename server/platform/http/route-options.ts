import type { StaffRole } from '../db/tables';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, an API route needs a worker's token and a staff page needs a coordinator. */
    access?: 'public' | 'guestsToo' | StaffRole;
    /** Left out, a route of Support needs her PIN, if she has one. */
    worksLocked?: true | ((request: FastifyRequest) => Promise<boolean>);
  }
  interface FastifyRequest {
    /** Empty for a guest, and so matches no record. */
    profileId: string;
    sessionId: string;
    /** She has a PIN, and this request has not shown it. Known only on the routes that it guards. */
    isLocked: boolean;
  }
}

/** Ignores who is asking. */
export const PUBLIC = { config: { access: 'public' } } as const;

/** Serves guests, but refuses a bad token so that the app refreshes it. */
export const GUESTS_TOO = { config: { access: 'guestsToo' } } as const;

export const VOLUNTEER = { config: { access: 'volunteer' } } as const;
export const CASEWORKER = { config: { access: 'caseworker' } } as const;
export const ADMIN = { config: { access: 'admin' } } as const;

export interface ById {
  Params: { id: string };
}

export const WORKS_LOCKED = { config: { worksLocked: true } } as const;
