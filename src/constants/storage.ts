export const STORAGE_KEYS = {
  tokens: 'tokens',
  account: 'account',
  language: 'language',
  savedPrefix: 'saved:',
} as const;

/** Cached data belongs to an account's id, or to one of these. */
export const OWNERS = { everyone: 'everyone', guest: 'guest' } as const;

/** The second part of every query key, and so of every saved entry's name. */
export type QueryName =
  | 'charity'
  | 'profile'
  | 'membership'
  | 'schedule'
  | 'activities'
  | 'filteredActivities'
  | 'activity'
  | 'courses'
  | 'course'
  | 'tickets'
  | 'thread'
  | 'draft';
