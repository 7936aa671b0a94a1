import { DateTime } from 'luxon';

import { dateInZone, type Instant, type PlainDate } from '@contract/dates';

import type { Database, Storage } from './db/database';
import type { Logo } from './images';
import type { Mailer } from './mail';
import type { Carriers } from './push/carrier';
import type { CharitySettings } from './settings';
import { zoneNamed } from './zones';

export type Log = Record<'info' | 'error', (message: string) => void>;

/** A charity's records and clock, which is all that a command has. */
export interface Hub {
  db: Database;
  /** A server changes this object in place when the settings change, so do not keep its values. */
  charity: CharitySettings;
  now(): Instant;
}

/** All that a service may use. */
export interface Context extends Hub {
  logo?: Logo;
  storage: Storage;
  publicUrl: string;
  mailer: Mailer;
  carriers: Carriers;
  log: Log;
}

export function systemClock(): Instant {
  return new Date().toISOString();
}

export function today(ctx: Hub): PlainDate {
  return dateInZone(ctx.now(), ctx.charity.timeZone);
}

/** The time on the charity's clocks. */
export function localNow(ctx: Hub): DateTime {
  return DateTime.fromISO(ctx.now(), { zone: zoneNamed(ctx.charity.timeZone) });
}
