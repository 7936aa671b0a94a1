import type { z } from 'zod';

import { ERROR_STATUS, type ErrorCode } from '@contract/errors';
import { MAX_ATTACHMENTS } from '@contract/limits';

const MESSAGES: Record<ErrorCode, string> = {
  BAD_REQUEST: 'The request could not be read.',
  INVALID_CREDENTIALS: 'Email or password is incorrect',
  UNAUTHORIZED: 'Sign in first.',
  MEMBERS_ONLY: 'Members only — apply for membership',
  FORBIDDEN: 'Your role does not allow this.',
  PIN_REQUIRED: 'Unlock Support with the PIN first.',
  TOO_MANY_PHOTOS: `A ticket can have ${MAX_ATTACHMENTS.photo} photos from each side.`,
  TOO_MANY_VOICE_NOTES: `A ticket can have ${MAX_ATTACHMENTS.voice} voice notes from each side.`,
  NOT_FOUND: 'There is no such page or record.',
  FULL: 'This activity just filled up.',
  CANCELLED: 'This activity has been cancelled.',
  CHANGED: 'Its time, venue or fee has changed.',
  CLOSED: 'This is closed.',
  NOT_OPEN: 'Booking has not opened yet.',
  TOO_LATE: 'It is too late for this.',
  NOT_ALLOWED: 'This is not possible now.',
  TOO_LARGE:
    'This is too large: the limit is 64 KiB, 10 MB for a ticket’s photo, or 1 MiB for a voice note or a staff form’s text.',
  VALIDATION: 'Some fields need correcting.',
  RATE_LIMITED: 'Too many tries. Wait a while and try again.',
  INTERNAL: 'Something went wrong on our side.',
  UNAVAILABLE:
    'Nothing can be saved now, because the server’s disk is full or its database is down.',
};

interface Details {
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A request that the rules turn down. Routes show it as JSON and staff pages as HTML. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? MESSAGES[code]);
    this.status = ERROR_STATUS[code];
  }

  get headers(): Record<string, number> {
    const { retryAfterSeconds } = this.details;
    return retryAfterSeconds ? { 'retry-after': retryAfterSeconds } : {};
  }
}

/** An upload that cannot be taken. Its message is for whoever chose the file. */
export class UnusableFile extends Error {}

/** Something the operator must put right. Commands print its message and no stack. */
export class SetupError extends Error {}

export function invalid(fields: Record<string, string>): Refusal {
  return new Refusal('VALIDATION', { fields });
}

export function noLongerApplies(message: string): Refusal {
  return new Refusal('NOT_ALLOWED', { message });
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('NOT_FOUND');
  return row;
}

/** Refuses bad input with the first problem of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  throw invalid(fields);
}

export function refuseUnknown(): never {
  throw new Refusal('NOT_FOUND');
}
