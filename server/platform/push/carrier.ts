import type { AlertPushContent, PushAddress, WebPushContent } from '@contract/notices';

import type { CarrierName } from '../db/tables';

export type Push = (WebPushContent | AlertPushContent) & {
  to: PushAddress;
  /** How long the service may keep it for a phone that is off. */
  ttlSeconds: number;
};

/** A `cause` is in our words and the service's codes. Its own words may quote a token. */
export type Outcome =
  | { status: 'sent'; receiptId?: string }
  | { status: 'dead' }
  /** Trying again would not help. */
  | { status: 'refused'; cause: string }
  | { status: 'failed'; cause: string };

/** For jobs alone. Each gives outcomes in the order asked, and throws if the whole service fails. */
export interface Carrier {
  send(pushes: Push[], signal: AbortSignal): Promise<Outcome[]>;
  /** What became of pushes later, or undefined while that is not known. Only for a service that gives receipt ids. */
  receipts?(ids: string[], signal: AbortSignal): Promise<(Outcome | undefined)[]>;
}

export type Carriers = Record<CarrierName, Carrier>;

/** The most that Expo takes in one request. */
export const PUSHES_AT_ONCE = 100;

export const ANSWER_WITHIN_MS = 10_000;

/** Why the first of those that are worth another try failed. */
export function failureAmong(outcomes: (Outcome | undefined)[]): string | undefined {
  return outcomes.find((outcome) => outcome?.status === 'failed')?.cause;
}
