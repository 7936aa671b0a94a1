import { isDeepStrictEqual } from 'node:util';

import type { PlainDate } from '@contract/dates';
import { canApply, nextTerm } from '@contract/membership';
import type { NoticeKind } from '@contract/notice-kinds';

import { type Hub, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { DecisionRow } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import { tell } from '../notices/tell';
import { type Decided, saveDecisions } from './history';
import { claimMemberNo, takeMemberNos } from './numbers';
import { getMembership } from './service';
import {
  detailsOf,
  type MembershipState,
  readState,
  type SentApplication,
  waitingIn,
  settledWith,
} from './state';
import { checkLastDay, corrected, ended, withNewTerm } from './terms';

/** Who decides about whom. Nobody is known for a command on the server. */
export type Case = Pick<DecisionRow, 'profileId' | 'staffId'>;

async function decide(
  ctx: Hub,
  trx: Trx,
  { profileId, staffId }: Case,
  decided: Omit<Decided, 'profileId'>,
  news: NoticeKind | false,
): Promise<void> {
  await saveDecisions(trx, [{ ...decided, profileId }], { staffId, now: ctx.now() });
  if (news) await tell(trx, profileId, { kind: news }, ctx.now());
}

function requireWaiting(state: MembershipState): SentApplication {
  const application = waitingIn(state);
  if (!application) throw noLongerApplies('No application of hers is waiting.');
  return application;
}

async function startTerm(
  ctx: Hub,
  trx: Trx,
  about: Case,
  before: MembershipState,
  lastDay: PlainDate | undefined,
): Promise<string> {
  const usual = nextTerm(before.terms.at(-1)?.expiresAt ?? null, today(ctx));
  const days = { ...usual, expiresAt: lastDay ?? usual.expiresAt };
  checkLastDay(days, today(ctx));
  const memberNo = before.memberNo ?? (await takeMemberNos(trx, 1)).join();
  const after = {
    ...before,
    ...detailsOf(waitingIn(before) ?? before),
    memberNo,
    terms: withNewTerm(before.terms, days),
    application: null,
  };
  await decide(ctx, trx, about, { kind: 'Approved', before, after, days }, 'MembershipApproved');
  return memberNo;
}

/** Gives her member number. */
export async function approve(
  ctx: Hub,
  trx: Trx,
  about: Case,
  lastDay?: PlainDate,
): Promise<string> {
  const before = await readState(trx, about.profileId);
  requireWaiting(before);
  return startTerm(ctx, trx, about, before, lastDay);
}

/** At the desk, with no application, whenever she could have sent one. Gives her member number. */
export async function admitMember(
  ctx: Hub,
  trx: Trx,
  about: Case,
  lastDay?: PlainDate,
): Promise<string> {
  if (!canApply(await getMembership(ctx, trx, about.profileId), today(ctx)))
    throw noLongerApplies('She has an application waiting, or it is too early to renew.');
  return startTerm(ctx, trx, about, await readState(trx, about.profileId), lastDay);
}

/** A rejected renewal leaves the running term, and the approved details, alone. */
export async function reject(ctx: Hub, trx: Trx, about: Case, reason: string): Promise<void> {
  const before = await readState(trx, about.profileId);
  const after = { ...before, application: { ...requireWaiting(before), rejectReason: reason } };
  await decide(ctx, trx, about, { kind: 'Rejected', before, after, reason }, 'MembershipRejected');
}

export interface Correction {
  /** Counted from her first. Left out, her latest. */
  term?: number;
  startsAt?: PlainDate;
  expiresAt: PlainDate;
}

export async function correctTerm(
  ctx: Hub,
  trx: Trx,
  about: Case,
  given: Correction,
): Promise<void> {
  const before = await readState(trx, about.profileId);
  if (before.terms.length === 0) throw noLongerApplies('She has no term to correct.');
  const index = (given.term ?? before.terms.length) - 1;
  const terms = corrected(before.terms, index, given, today(ctx));
  if (isDeepStrictEqual(terms, before.terms)) return;
  const hasNewLastDay = terms.at(-1)?.expiresAt !== before.terms.at(-1)?.expiresAt;
  const after = hasNewLastDay ? settledWith(before, terms, today(ctx)) : { ...before, terms };
  const decided = { kind: 'Corrected', before, after, days: terms[index] ?? terms.at(-1) } as const;
  await decide(ctx, trx, about, decided, hasNewLastDay && 'MembershipChanged');
}

/** She is Expired at once, and may apply again. */
export async function endMembership(
  ctx: Hub,
  trx: Trx,
  about: Case,
  reason: string,
): Promise<void> {
  const before = await readState(trx, about.profileId);
  if ((before.terms.at(-1)?.expiresAt ?? '') < today(ctx))
    throw noLongerApplies('She is not a member now.');
  const after = settledWith(before, ended(before.terms, today(ctx), reason), today(ctx));
  const decided = { kind: 'Ended', before, after, reason, days: after.terms.at(-1) } as const;
  await decide(ctx, trx, about, decided, 'MembershipChanged');
}

export async function renumber(ctx: Hub, trx: Trx, about: Case, memberNo: string): Promise<void> {
  const before = await readState(trx, about.profileId);
  if (memberNo === before.memberNo) return;
  await claimMemberNo(trx, memberNo, about.profileId);
  const decided = { kind: 'Renumbered', before, after: { ...before, memberNo } } as const;
  await decide(ctx, trx, about, decided, before.terms.length > 0 && 'MembershipChanged');
}
