import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { plainDate, text } from '@contract/fields';

import { type StaffAction, staffAction } from '../../backoffice/action';
import type { FormValues } from '../../backoffice/form-state';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import { getProfileRow } from '../accounts/service';
import { admitMember, approve, type Case, correctTerm, endMembership, reject } from './decisions';
import { membershipFacts } from './facts';
import { feeForm } from './fee';
import { getMembershipFile } from './history';
import { MAX_REASON } from './sections';
import { nextApplicant } from './service';
import { undo } from './undo';

const reason = text({ min: 1, max: MAX_REASON });

const approvalForm = z.object({ expiresAt: optional(plainDate) });
const rejectionForm = z.object({ rejectReason: reason });
const termForm = z.object({ startsAt: optional(plainDate), expiresAt: plainDate });
const endingForm = z.object({ reason });

/** These forms are on her page, which reads across features and so is handed in. */
export function membershipForms(
  staff: FastifyInstance,
  ctx: Context,
  page: StaffAction['page'],
): void {
  function decision(
    path: string,
    outcome: StaffAction['outcome'],
    /** May give what the next page says, where it knows more than `outcome`. */
    decide: (trx: Trx, about: Case, values: FormValues, part?: string) => Promise<string | void>,
  ): void {
    staffAction(staff, ctx, `/people/:id/${path}`, {
      outcome,
      shown: async (db, id) =>
        membershipFacts(await getMembershipFile(ctx, db, id), ctx.charity.timeZone),
      async run(trx, { id: profileId, part, values, staff: { id: staffId } }) {
        await getProfileRow(trx, profileId);
        return {
          profileId,
          says: (await decide(trx, { profileId, staffId }, values, part)) || undefined,
        };
      },
      async next(id, { values }) {
        const next = values.andNext ? await nextApplicant(ctx.db.read, id) : id;
        return next ? `/staff/people/${next}` : '/staff/people?view=applicants';
      },
      page,
    });
  }

  decision(
    'approve',
    { name: 'membership.approve', says: 'Approved. Her card is in her app.' },
    async (trx, about, values) => {
      const memberNo = await approve(ctx, trx, about, parseInput(approvalForm, values).expiresAt);
      const { fullName } = await getProfileRow(trx, about.profileId);
      const approved = `${fullName} is approved, with the number ${memberNo}.`;
      if (!values.andNext) return `${approved} Her card is in her app.`;
      const isLast = !(await nextApplicant(trx, about.profileId));
      return `${approved} ${isLast ? 'No other application waits.' : 'This is the next application.'}`;
    },
  );
  decision(
    'admit',
    { name: 'membership.admit', says: 'She is a member.' },
    async (trx, about, values) => {
      const memberNo = await admitMember(
        ctx,
        trx,
        about,
        parseInput(approvalForm, values).expiresAt,
      );
      return `She is a member, with the number ${memberNo}.`;
    },
  );
  decision(
    'reject',
    { name: 'membership.reject', says: 'Rejected. She can read the reason in her app.' },
    (trx, about, values) => reject(ctx, trx, about, parseInput(rejectionForm, values).rejectReason),
  );
  for (const path of ['last-day', 'terms/:part']) {
    decision(
      path,
      { name: 'membership.correct', says: 'Her term is corrected.' },
      (trx, about, values, part) =>
        correctTerm(ctx, trx, about, {
          ...parseInput(termForm, values),
          term: part ? Number(part) : undefined,
        }),
    );
  }
  feeForm(staff, ctx, page);
  decision('undo', { name: 'membership.undo', says: 'That decision is undone.' }, (trx, about) =>
    undo(ctx, trx, about),
  );
  decision(
    'end-membership',
    {
      name: 'membership.end',
      says: 'Her membership is ended. She can read the reason in her app.',
    },
    (trx, about, values) => endMembership(ctx, trx, about, parseInput(endingForm, values).reason),
  );
}
