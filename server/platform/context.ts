import { DateTime } from 'luxon';

import { dateInZone, type Instant, type PlainDate } from '@contract/dates';

import type { Database } from './db/database';
import type { Logo } from './images';
import type { Mailer } from './mail';
import type { Carriers } from './push/carrier';
import type { CharitySettings } from './settings';

export type Log = Record<'info' | 'error', (message: string) => void>;

/** All that a service may use. */
export interface Context {
  db: Database;
  charity: CharitySettings;
  logo?: Logo;
  publicUrl: string;
  mailer: Mailer;
  carriers: Carriers;
  log: Log;
  now(): Instant;
}

export function systemClock(): Instant {
  return new Date().toISOString();
}

export function today(ctx: Context): PlainDate {
  return dateInZone(ctx.now(), ctx.charity.timeZone);
}

/** The time on the charity's clocks. */
export function localNow(ctx: Context): DateTime {
  return DateTime.fromISO(ctx.now(), { zone: ctx.charity.timeZone });
}
