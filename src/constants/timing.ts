import { DAY_MS, MINUTE_MS } from '@contract/dates';

export const REQUEST_TIMEOUT_MS = 10_000;
export const RECONNECT_MS = 3_000;
export const THREAD_POLL_MS = 8_000;
export const CHARITY_FRESH_MS = 10 * MINUTE_MS;
export const SAVED_DATA_MS = 30 * DAY_MS;
export const DIALOG_FADE_MS = 150;
