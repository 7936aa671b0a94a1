import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { addYears } from '@contract/dates';
import { anyText, oneOf, plainDate } from '@contract/fields';
import { replyInput, TICKET_CATEGORIES, URGENCIES } from '@contract/support';

import { type Outcome, type StaffAction, staffAction } from '../../backoffice/action';
import { FormCheck } from '../../backoffice/form-check';
import { type FormValues } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { show } from '../../backoffice/render';
import { type Context, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { invalid, parseInput } from '../../platform/errors';
import { sendInRanges } from '../../platform/http/ranges';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { requireHolderChecked } from './account-holder';
import { attachmentPath, EVERY_KIND } from './attachment-kinds';
import {
  type Acting,
  addNote,
  dealWith,
  getCaseFile,
  markAsStaff,
  openAttachment,
  replyAsStaff,
  showInApp,
  type Triage,
  triage,
} from './casework';
import { listTicketsForStaff, TICKET_VIEWS, type TicketView } from './queue';
import { readReply, replyUploads } from './reply-fields';
import { OUTCOMES, ticketFacts, triageFacts } from './ticket-forms';
import { TicketList } from './ticket-list';
import { listCaseworkers, ticketPage } from './ticket-page';
import { type Content, getTicketRow } from './tickets';

const statusForm = z.object({
  status: oneOf(['InProgress', 'Resolved']),
  outcome: optional(oneOf(OUTCOMES)),
});

function replyIn(values: FormValues): Content[] {
  const form = new FormCheck(values);
  return form.finish({ messages: readReply(form) }).messages;
}

/** A field that is left out stays as it is, and an empty owner or day clears it. */
function readTriage(ctx: Context, values: FormValues): Triage {
  const orNone = <Value,>(schema: z.ZodType<Value>): z.ZodType<Value | null | undefined> =>
    z.preprocess((value) => (value === '' ? null : value), schema.nullable().optional()).optional();
  const day = plainDate
    .refine((date) => date >= today(ctx), 'This is before today. Check the year.')
    .refine(
      (date) => date < addYears(today(ctx), 1),
      'This is a year or more ahead. Check the year.',
    );
  return parseInput(
    z.object({
      urgency: optional(oneOf(URGENCIES)),
      category: optional(oneOf(TICKET_CATEGORIES)),
      ownerId: orNone(anyText),
      followUpOn: orNone(day),
    }),
    values,
  );
}

function statusOutcome(values: FormValues): Outcome {
  const [name, marked] =
    values.status === 'Resolved' ? ['resolve', 'resolved'] : ['start', 'in progress'];
  return readReply(new FormCheck(values)).length > 0
    ? {
        name: `ticket.reply+${name}`,
        says: `Your reply is sent, and the ticket is marked ${marked}.`,
      }
    : { name: `ticket.${name}`, says: `The ticket is marked ${marked}.` };
}

export function ticketPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/tickets', CASEWORKER, async (request, reply) => {
    const query = readListQuery(request);
    const view = Object.keys(TICKET_VIEWS).includes(query.view) ? (query.view as TicketView) : '';
    const staffId = request.staff?.id ?? '';
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      listTicketsForStaff(ctx, { view, staffId, ...slice }),
    );
    return show(
      reply,
      <Page title="Tickets">
        <Views views={TICKET_VIEWS} current={query.view} />
        <section>
          <TicketList tickets={rows} now={ctx.now()} empty="No tickets here." />
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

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
    run: (trx: Trx, acting: Acting, values: FormValues) => Promise<void>,
  ): void {
    staffAction(staff, ctx, `/tickets/:id/${path}`, {
      ...action,
      access: 'caseworker',
      async run(trx, { id, values, staff: { id: staffId } }) {
        const { profileId } = await getTicketRow(trx, id);
        await run(trx, { ticketId: id, staffId, now: ctx.now() }, values);
        return { profileId };
      },
      next: (id) => `/staff/tickets/${id}`,
      page: (id, request) => ticketPage(ctx, id, request),
    });
  }

  const replyForm = {
    shown: async (db, id) => ticketFacts(await getCaseFile(db, id, ctx.now())),
    isRedraw: (values) => values.savedReply !== undefined,
    upload: replyUploads(ctx),
  } satisfies Partial<StaffAction>;

  ticketAction(
    'reply',
    { ...replyForm, outcome: { name: 'ticket.reply', says: 'Your reply is sent.' } },
    (trx, acting, values) => {
      const reply = replyIn(values);
      if (reply.length === 0) throw invalid({ body: 'REQUIRED' });
      return replyAsStaff(trx, acting, ...reply);
    },
  );

  ticketAction('status', { ...replyForm, outcome: statusOutcome }, async (trx, acting, values) => {
    const [{ status, outcome }, reply] = [parseInput(statusForm, values), replyIn(values)];
    if (reply.length > 0) await replyAsStaff(trx, acting, ...reply);
    await markAsStaff(trx, acting, status, outcome);
  });

  ticketAction(
    'note',
    { outcome: { name: 'ticket.note', says: 'Your note is saved. She cannot see it.' } },
    (trx, acting, values) => addNote(trx, acting, parseInput(replyInput, values).body),
  );

  ticketAction(
    'triage',
    {
      outcome: { name: 'ticket.triage', says: 'The triage is saved.' },
      shown: async (db, id) => triageFacts(await getTicketRow(db, id), await listCaseworkers(db)),
    },
    (trx, acting, values) => triage(ctx, trx, acting, readTriage(ctx, values)),
  );

  ticketAction(
    'dealt-with',
    {
      shown: replyForm.shown,
      outcome: { name: 'ticket.deal', says: 'It is marked as dealt with.' },
    },
    dealWith,
  );

  ticketAction(
    'show',
    { outcome: { name: 'ticket.show', says: 'It is in her app now.' } },
    async (trx, acting, values) => {
      await showInApp(trx, acting);
      await requireHolderChecked(trx, (await getTicketRow(trx, acting.ticketId)).profileId, values);
    },
  );
}
