import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { plainDate, text } from '@contract/fields';

import type { FormState, FormValues } from '../../backoffice/form-state';
import { submitTo } from '../../backoffice/render';
import type { StaffMember } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import type { ById } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { MAX_REASON } from './sections';
import { approve, reject } from './service';

const approvalForm = z.object({ expiresAt: optional(plainDate) });
const rejectionForm = z.object({ rejectReason: text({ min: 1, max: MAX_REASON }) });

type PersonPage = (
  ctx: Context,
  viewer: StaffMember | null,
  id: string,
  form: FormState,
) => Promise<ReactElement>;

/** These forms are on her page, which reads across features and so is handed in. */
export function membershipForms(
  staff: FastifyInstance,
  ctx: Context,
  personPage: PersonPage,
): void {
  const decision =
    (decide: (id: string, values: FormValues) => Promise<void>) =>
    (
      { staff: viewer, params }: FastifyRequest<ById>,
      reply: FastifyReply,
    ): Promise<FastifyReply> => {
      const change = submitTo('/staff/people', (id, form) => personPage(ctx, viewer, id, form));
      return change(reply, params.id, (values) => decide(params.id, values));
    };

  staff.post<ById>(
    '/people/:id/approve',
    decision((id, values) => approve(ctx, id, parseInput(approvalForm, values).expiresAt)),
  );

  staff.post<ById>(
    '/people/:id/reject',
    decision((id, values) => reject(ctx, id, parseInput(rejectionForm, values).rejectReason)),
  );
}
