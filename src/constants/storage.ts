export const STORAGE_KEYS = {
  tokens: 'tokens',
  /** Refresh tokens of sessions that she has left, until the server has been told. */
  leftSessions: 'left',
  account: 'account',
  language: 'language',
  /** Set while that language is one that she picked as a guest. */
  languageIsPicked: 'picked',
  push: 'push',
  /** In a browser tab's own storage, under a name that tells nothing. */
  hasExited: 'view',
  /** While she is in the camera or the gallery: whom the photo is for. */
  picking: 'picking',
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
  | 'past'
  | 'notices'
  | 'activities'
  | 'filteredActivities'
  | 'activityDays'
  | 'activity'
  | 'otherDates'
  | 'courses'
  | 'course'
  | 'posts'
  | 'signIns'
  | 'tickets'
  | 'thread'
  | 'photo'
  | 'outbox'
  | 'tally'
  | 'recoveredPhoto'
  | 'unsentReply'
  | 'unconfirmedReply'
  | 'resetLink'
  | 'draft';
