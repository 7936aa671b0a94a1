export const STORAGE_KEYS = {
  tokens: 'tokens',
  account: 'account',
  language: 'language',
  savedPrefix: 'saved:',
} as const;

/** Cached data belongs to an account's id, or to one of these. */
export const OWNERS = { everyone: 'everyone', guest: 'guest' } as const;
