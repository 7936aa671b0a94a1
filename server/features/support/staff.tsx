import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { oneOf, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';
import { replyInput } from '@contract/support';

import { type Outcome, type StaffAction, staffAction } from '../../backoffice/action';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { getCaseFile, listTicketsForStaff, replyAsStaff } from './casework';
import { TicketList } from './ticket-list';
import { ticketFacts, ticketPage } from './ticket-page';
import { getTicketRow, setStatus } from './tickets';

const VIEWS = { '': 'Queue', AwaitingUser: 'Awaiting her reply', Resolved: 'Resolved and closed' };

const statusForm = z.object({
  status: oneOf(['InProgress', 'Resolved']),
  body: text({ ...LENGTHS.body, min: 0 }).default(''),
});

function statusOutcome(values: FormValues): Outcome {
  const [name, marked] =
    values.status === 'Resolved' ? ['resolve', 'resolved'] : ['start', 'in progress'];
  return firstValue(values, 'body')?.trim()
    ? {
        name: `ticket.reply+${name}`,
        says: `Your reply is sent, and the ticket is marked ${marked}.`,
      }
    : { name: `ticket.${name}`, says: `The ticket is marked ${marked}.` };
}

export function ticketPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/tickets', CASEWORKER, async (request, reply) => {
    const query = readListQuery(request);
    const view = query.view === 'AwaitingUser' || query.view === 'Resolved' ? query.view : 'queue';
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      listTicketsForStaff(ctx, view, slice),
    );
    return show(
      reply,
      <Page title="Tickets">
        <Views views={VIEWS} current={query.view} />
        <section>
          <TicketList tickets={rows} zone={ctx.charity.timeZone} empty="No tickets here." />
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

  staff.get<ById>('/tickets/:id', CASEWORKER, async (request, reply) =>
    show(reply, await ticketPage(ctx, request.params.id, request)),
  );

  const onItsPage = {
    access: 'caseworker',
    shown: async (db, id) => ticketFacts(await getCaseFile(db, id, ctx.now())),
    next: (id) => `/staff/tickets/${id}`,
    page: (id, request) => ticketPage(ctx, id, request),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/tickets/:id/reply', {
    ...onItsPage,
    outcome: { name: 'ticket.reply', says: 'Your reply is sent.' },
    async run(trx, { id, values }) {
      await replyAsStaff(trx, id, parseInput(replyInput, values).body, ctx.now());
      return { profileId: (await getTicketRow(trx, id)).profileId };
    },
  });

  staffAction(staff, ctx, '/tickets/:id/status', {
    ...onItsPage,
    outcome: statusOutcome,
    async run(trx, { id, values }) {
      const { status, body } = parseInput(statusForm, values);
      if (body) await replyAsStaff(trx, id, body, ctx.now());
      const row = await getTicketRow(trx, id);
      await setStatus(trx, row, status, ctx.now());
      return { profileId: row.profileId };
    },
  });
}
