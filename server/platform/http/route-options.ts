declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, an API route needs a worker's token and a staff page needs a staff session. */
    access?: 'public' | 'guestsToo' | 'caseworker';
    /** Left out, a route of Support needs her PIN, if she has one. */
    worksLocked?: true;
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

export const CASEWORKER = { config: { access: 'caseworker' } } as const;

export interface ById {
  Params: { id: string };
}

export const WORKS_LOCKED = { config: { worksLocked: true } } as const;
