import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { requiredText } from '@contract/fields';
import { replyInput } from '@contract/support';

import { type Outcome, type StaffAction, staffAction } from '../../backoffice/action';
import { FormCheck } from '../../backoffice/form-check';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { invalid, parseInput } from '../../platform/errors';
import { sendInRanges } from '../../platform/http/ranges';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { requireHolderChecked } from './account-holder';
import { attachmentPath, EVERY_KIND } from './attachment-kinds';
import { chosenDay } from './attention';
import { detailFacts, readDetails, whoseFact } from './case-details';
import { clockOf, recordEvents } from './case-events';
import { getCaseFile, openAttachment } from './case-file';
import {
  alertFacts,
  canBeRepliedTo,
  caseFacts,
  ownerFact,
  readCaseForm,
  readOwnerAndDay,
  STATUS_FIELD,
} from './case-form';
import { casesPage } from './cases-page';
import { type Acting, type CaseUpdate, showInApp, updateCase } from './casework';
import { listCaseworkers } from './caseworkers';
import { readReply, replyUploads } from './reply-fields';
import { ticketPage } from './ticket-page';
import { getTicketRow, toTicket } from './tickets';

const NOTED: Outcome = { name: 'ticket.note', says: 'Your note is saved. She cannot see it.' };
const MARKS = {
  Resolved: { name: 'resolve', marked: 'resolved' },
  InProgress: { name: 'start', marked: 'in progress' },
};

function formOutcome(values: FormValues): Outcome {
  const isReply = readReply(new FormCheck(values)).length > 0;
  const status = STATUS_FIELD.safeParse(values.status).data;
  if (status) {
    const mark = MARKS[status];
    return isReply
      ? {
          name: `ticket.reply+${mark.name}`,
          says: `Your reply is sent, and the ticket is marked ${mark.marked}.`,
        }
      : { name: `ticket.${mark.name}`, says: `The ticket is marked ${mark.marked}.` };
  }
  if (isReply) return { name: 'ticket.reply', says: 'Your reply is sent.' };
  return firstValue(values, 'note')?.trim()
    ? NOTED
    : { name: 'ticket.triage', says: 'It is saved. Nothing was sent to her.' };
}

export function ticketPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/tickets', CASEWORKER, async (request, reply) =>
    show(reply, await casesPage(ctx, request)),
  );

  staff.get<ById>('/tickets/:id', CASEWORKER, async (request, reply) =>
    show(reply, await ticketPage(ctx, request.params.id, request)),
  );

  for (const kind of EVERY_KIND) {
    staff.get<{ Params: { id: string; attachmentId: string } }>(
      attachmentPath(':id', kind, ':attachmentId'),
      CASEWORKER,
      async ({ params, staff }, reply) => {
        const which = { id: params.attachmentId, ticketId: params.id, kind };
        return sendInRanges(reply, await openAttachment(ctx, which, staff?.id ?? ''));
      },
    );
  }

  function ticketAction(
    path: string,
    action: Omit<StaffAction, 'run' | 'next' | 'page'>,
    run: (trx: Trx, acting: Acting, values: FormValues) => Promise<unknown>,
  ): void {
    staffAction(staff, ctx, `/tickets/:id/${path}`, {
      ...action,
      access: 'caseworker',
      async run(trx, { id, values, staff: { id: staffId } }) {
        const { profileId } = await getTicketRow(trx, id);
        await run(trx, { ticketId: id, staffId }, values);
        return { profileId };
      },
      next: (id) => `/staff/tickets/${id}`,
      page: (id, request) => ticketPage(ctx, id, request),
    });
  }

  const wholeCase: StaffAction['shown'] = async (db, id) =>
    caseFacts(ctx, await getCaseFile(db, id, ctx.now()), await listCaseworkers(db));
  const itsOwner: StaffAction['shown'] = async (db, id) =>
    ownerFact(await getTicketRow(db, id), await listCaseworkers(db));

  /** A Send with nothing in it must not be answered as if something had gone. */
  async function refuseIfEmpty(trx: Trx, id: string, update: CaseUpdate): Promise<void> {
    const row = await getTicketRow(trx, id);
    const now = { ownerId: row.ownerId, day: chosenDay(row, clockOf(ctx)), outcome: row.outcome };
    const { messages = [], note, status, ownerId = now.ownerId, day = now.day, details } = update;
    const isSame =
      ownerId === now.ownerId &&
      day === now.day &&
      (details?.outcome ?? now.outcome) === now.outcome;
    if (isSame && messages.length === 0 && !note && !status)
      throw invalid({ [canBeRepliedTo(toTicket(row, ctx.now())) ? 'body' : 'note']: 'REQUIRED' });
  }

  for (const [path, status] of [
    ['reply', optional(STATUS_FIELD)],
    ['status', STATUS_FIELD],
  ] as const) {
    ticketAction(
      path,
      {
        outcome: formOutcome,
        shown: wholeCase,
        isRedraw: (values) => values.savedReply !== undefined,
        upload: replyUploads(ctx),
      },
      async (trx, acting, values) => {
        const update = readCaseForm(ctx, values, status);
        await refuseIfEmpty(trx, acting.ticketId, update);
        await updateCase(ctx, trx, acting, update);
      },
    );
  }

  ticketAction('note', { outcome: NOTED }, (trx, acting, values) =>
    updateCase(ctx, trx, acting, { note: parseInput(replyInput, values).body }),
  );

  ticketAction(
    'triage',
    {
      outcome: { name: 'ticket.triage', says: 'The details are saved.' },
      shown: async (db, id) =>
        detailFacts(toTicket(await getTicketRow(db, id), ctx.now()), ctx.charity.currency),
    },
    (trx, acting, values) => {
      const form = new FormCheck(values);
      const update: CaseUpdate = { ...readDetails(form), ...readOwnerAndDay(ctx, form) };
      return updateCase(ctx, trx, acting, form.finish({ update }).update);
    },
  );

  ticketAction(
    'hand-over',
    { outcome: { name: 'ticket.handOver', says: 'It has its new owner.' }, shown: itsOwner },
    (trx, acting, values) =>
      updateCase(ctx, trx, acting, {
        ownerId: parseInput(z.object({ recordId: requiredText }), values).recordId,
      }),
  );

  const record =
    (kind: 'Taken' | 'Parked') =>
    async (trx: Trx, { ticketId, staffId: by }: Acting): Promise<unknown> =>
      recordEvents(trx, clockOf(ctx), await getTicketRow(trx, ticketId), { kind, by });

  ticketAction(
    'take',
    {
      outcome: { name: 'ticket.take', says: 'It is yours, and its alert has stopped.' },
      shown: async (db, id) => alertFacts(await getTicketRow(db, id), await listCaseworkers(db)),
    },
    record('Taken'),
  );

  ticketAction(
    'dealt-with',
    {
      outcome: {
        name: 'ticket.deal',
        says: 'It needs no attention for now. Nothing was sent to her.',
      },
      shown: wholeCase,
    },
    record('Parked'),
  );

  ticketAction(
    'show',
    { outcome: { name: 'ticket.show', says: 'It is in her app now.' }, shown: whoseFact },
    async (trx, { ticketId }, values) =>
      requireHolderChecked(trx, await showInApp(trx, ticketId), values),
  );
}
