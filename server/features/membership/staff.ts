import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { plainDate, text } from '@contract/fields';

import { type StaffAction, staffAction } from '../../backoffice/action';
import type { FormValues } from '../../backoffice/form-state';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import {
  approve,
  type Case,
  correctLastDay,
  endMembership,
  getMembershipFile,
  reject,
} from './decisions';
import { membershipFacts } from './facts';
import { MAX_REASON } from './sections';

const reason = text({ min: 1, max: MAX_REASON });

const approvalForm = z.object({ expiresAt: optional(plainDate) });
const rejectionForm = z.object({ rejectReason: reason });
const lastDayForm = z.object({ expiresAt: plainDate });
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
    decide: (trx: Trx, about: Case, values: FormValues) => Promise<void>,
  ): void {
    staffAction(staff, ctx, `/people/:id/${path}`, {
      outcome,
      shown: async (db, id) =>
        membershipFacts(await getMembershipFile(ctx, db, id), ctx.charity.timeZone),
      async run(trx, { id: profileId, values, staff: { id: staffId } }) {
        await decide(trx, { profileId, staffId }, values);
        return { profileId };
      },
      next: (id) => `/staff/people/${id}`,
      page,
    });
  }

  decision(
    'approve',
    { name: 'membership.approve', says: 'Approved. Her card is in her app.' },
    (trx, about, values) => approve(ctx, trx, about, parseInput(approvalForm, values).expiresAt),
  );
  decision(
    'reject',
    { name: 'membership.reject', says: 'Rejected. She can read the reason in her app.' },
    (trx, about, values) => reject(ctx, trx, about, parseInput(rejectionForm, values).rejectReason),
  );
  decision(
    'last-day',
    { name: 'membership.correct', says: 'Her last day is corrected.' },
    (trx, about, values) =>
      correctLastDay(ctx, trx, about, parseInput(lastDayForm, values).expiresAt),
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
