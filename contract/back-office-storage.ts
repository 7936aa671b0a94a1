// What the back office keeps in a browser, under names that its pages and both service workers share.

/** The cache that holds the door list's files. */
export const BACK_OFFICE_CACHE = 'back-office';

/** With a door list's path after it, the key of that list's copy in its tab. */
export const KEPT_LIST = 'keptList ';

/** How long a door's tap waits to be sent, and how long the server remembers that it has had it. */
export const TAP_KEPT_MS = 2 * 24 * 3_600_000;
