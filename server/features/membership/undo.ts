import type { Hub } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { tell } from '../notices/tell';
import type { Case } from './decisions';
import { type Decision, getMembershipFile, type MembershipFile } from './history';
import { findHolder } from './numbers';
import {
  APPLIED_DETAILS,
  detailsOf,
  filledFrom,
  type MembershipState,
  saveStates,
  waitingIn,
} from './state';

export interface Undoing {
  decision: Decision;
  /** How things would then stand. */
  restored: MembershipState;
}

/** Details that an application brought go back with it. What staff have corrected since stays corrected. */
function restore(
  now: MembershipState,
  before: MembershipState,
  { kind }: Decision,
): MembershipState {
  const [sent, earlier] = [now.application, before.application];
  const restored = { ...before, ...detailsOf(now) };
  if (sent && sent.appliedAt === earlier?.appliedAt)
    return { ...restored, application: { ...earlier, ...detailsOf(sent) } };

  const waited = kind === 'Rejected' ? undefined : waitingIn(before);
  const approved = waited && (kind === 'Approved' ? waited : filledFrom(before, waited));
  // Someone who has never had a term has the details that she last sent.
  const brought = sent && now.terms.length === 0 ? sent : approved;
  for (const field of brought ? APPLIED_DETAILS : []) {
    if (now[field] === brought?.[field]) restored[field] = before[field];
    else if (restored.application && brought === approved)
      restored.application = { ...restored.application, [field]: now[field] };
  }
  return restored;
}

/** Her last decision that stands, unless a join, or a release that kept too little, lies in the way. */
export function findUndoing({ state, decisions }: MembershipFile): Undoing | undefined {
  const decision = decisions.find(({ undoneAt }) => !undoneAt);
  if (!decision?.before) return undefined;
  const isSentSince = (state.application?.appliedAt ?? '') > (decision.decidedAt ?? '');
  // Of a decision made with release 0.2.0, only the terms before it are known.
  const assumed = { ...state, application: isSentSince ? null : state.application };
  const before = { ...assumed, ...(JSON.parse(decision.before) as Partial<MembershipState>) };
  return { decision, restored: restore(state, before, decision) };
}

export async function undo(ctx: Hub, trx: Trx, { profileId, staffId }: Case): Promise<void> {
  const file = await getMembershipFile(ctx, trx, profileId);
  const { decision, restored } = findUndoing(file) ?? {};
  if (!decision || !restored) throw noLongerApplies('There is no decision that can be undone.');
  const { memberNo } = restored;
  const holder =
    memberNo && memberNo !== file.state.memberNo && (await findHolder(trx, memberNo, profileId));
  if (holder)
    throw noLongerApplies(
      `Her earlier number, ${restored.memberNo}, now belongs to ${holder.fullName}. Change that first.`,
    );
  await saveStates(trx, [{ profileId, before: file.state, after: restored }]);
  await trx
    .updateTable('membershipDecisions')
    .set({ undoneAt: ctx.now(), undoneBy: staffId, before: null })
    .where('profileId', '=', profileId)
    .where('sequence', '=', decision.sequence)
    .execute();
  await tell(trx, profileId, { kind: 'MembershipChanged' }, ctx.now());
}
