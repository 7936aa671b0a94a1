import { DAY_MS, HOUR_MS, MINUTE_MS } from '@contract/dates';

export const REQUEST_TIMEOUT_MS = 10_000;
export const RECONNECT_MS = 3_000;
export const THREAD_POLL_MS = 8_000;
export const TICKETS_POLL_MS = 15_000;
/** A photo or a voice note on a slow line takes far longer than any other request. */
export const ATTACHMENT_TIMEOUT_MS = 90_000;
/** How often a voice note's time moves on, while it is recorded or played. */
export const VOICE_TICK_MS = 250;
export const SCROLL_TICK_MS = 16;
export const LOCK_AFTER_IDLE_MS = 5 * MINUTE_MS;
/** The longest that a slow phone takes between a permission's question, the camera and the app. */
export const HANDOVER_MS = 3000;
/** Short, so that a corrected helpline reaches her soon. */
export const CHARITY_FRESH_MS = MINUTE_MS;
/** Home's offers are no reason to pay for the whole list each time that she comes back to it. */
export const SUGGESTIONS_FRESH_MS = 10 * MINUTE_MS;
/** Posts come whole, with every guide, so they too are not fetched at each return to a tab. */
export const POSTS_FRESH_MS = 10 * MINUTE_MS;
/** Her past seldom changes, and what is recent of it comes with her places. */
export const PAST_FRESH_MS = 10 * MINUTE_MS;
/** Her places reach this far back, since news can be about a day that is over. */
export const RECENT_PLACES_MS = 14 * DAY_MS;
/** A server's time that is further than this from the phone's is likelier an old answer than a wrong clock. */
export const MOST_CLOCK_ERROR_MS = 3 * HOUR_MS;
/** An answer's Date header is cut to whole seconds. */
export const DATE_HEADER_STEP_MS = 1_000;
export const SAVED_DATA_MS = 30 * DAY_MS;
/** How often screens look at the clock, in case it has jumped. They are drawn again only when the minute changes. */
export const CLOCK_CHECK_MS = 5_000;
/** How often a screen that shows news asks whether there is more. */
export const NEWS_POLL_MS = 15_000;
export const DIALOG_FADE_MS = 150;

/** A dialog ignores taps this long, so that the second of a double tap does not answer it. */
export const TAP_GUARD_MS = 450;
/** "No connection" stays at least this long, even if the connection is back at once. */
export const READING_TIME_MS = 4_000;
export const RELEASE_CHECK_MS = 1_000;

/** As long as a request may take, so that on a slow line one check does not cut off the last. */
export const RECHECK_MS = REQUEST_TIMEOUT_MS;
