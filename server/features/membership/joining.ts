import { type Hub, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { tell } from '../notices/tell';
import type { Case } from './decisions';
import { moveHistory, saveDecisions } from './history';
import { followTerms } from './paid-terms';
import {
  type MembershipState,
  NO_MEMBERSHIP,
  readState,
  saveStates,
  waitingIn,
  settledWith,
} from './state';
import { united } from './terms';

/** For two records of one person. She keeps the terms of both, and one application. */
export async function moveMembership(
  ctx: Hub,
  trx: Trx,
  from: string,
  { profileId, staffId }: Case,
  memberNo: string | null,
): Promise<void> {
  const [other, before] = [await readState(trx, from), await readState(trx, profileId)];
  if (other === NO_MEMBERSHIP) return;
  await trx.deleteFrom('memberships').where('profileId', '=', from).execute();

  const application =
    waitingIn(before) ?? waitingIn(other) ?? before.application ?? other.application;
  const applicant = application && application === other.application ? other : before;
  const both = {
    ...before,
    memberNo,
    application,
    appliedAt: applicant.appliedAt ?? other.appliedAt,
    termsAgreedAt: applicant.termsAgreedAt ?? other.termsAgreedAt,
  };
  const terms = united(before.terms, other.terms);
  const bringsTerms = (applicant === before ? other : before).terms.length > 0;
  const after = bringsTerms ? settledWith(both, terms, today(ctx)) : { ...both, terms };
  const isSettled = Boolean(waitingIn(both)) && !waitingIn(after);
  const numbered = { terms: after.terms, application: after.terms.length + (isSettled ? 0 : 1) };
  await followTerms(trx, profileId, before.terms, numbered);
  await followTerms(trx, from, other.terms, numbered);
  const change = { profileId, before, after };
  if (await moveHistory(trx, from, profileId))
    await saveDecisions(trx, [{ ...change, kind: 'Joined' }], { staffId, now: ctx.now() });
  else await saveStates(trx, [change]);
  const card = (state: MembershipState): string =>
    `${state.memberNo} ${state.terms.at(-1)?.expiresAt}`;
  if (after.terms.length > 0 && card(after) !== card(before))
    await tell(trx, profileId, { kind: 'MembershipChanged' }, ctx.now());
}
