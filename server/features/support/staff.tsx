import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { oneOf } from '@contract/fields';
import { replyInput } from '@contract/support';

import { EMPTY_FORM } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { show, submitTo } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { listTicketsForStaff, replyAsStaff, setStatusAsStaff } from './casework';
import { TicketList } from './ticket-list';
import { ticketPage } from './ticket-page';

const VIEWS = { '': 'Queue', AwaitingUser: 'Awaiting her reply', Resolved: 'Resolved and closed' };

const statusForm = z.object({ status: oneOf(['InProgress', 'Resolved']) });

export function ticketPages(staff: FastifyInstance, ctx: Context): void {
  const change = submitTo('/staff/tickets', (id, form) => ticketPage(ctx, id, form));

  staff.get('/tickets', CASEWORKER, async (request, reply) => {
    const query = readListQuery(request.query);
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

  staff.get<ById>('/tickets/:id', CASEWORKER, async ({ params }, reply) =>
    show(reply, await ticketPage(ctx, params.id, EMPTY_FORM)),
  );

  staff.post<ById>('/tickets/:id/reply', CASEWORKER, ({ params: { id } }, reply) =>
    change(reply, id, (values) => replyAsStaff(ctx, id, parseInput(replyInput, values).body)),
  );

  staff.post<ById>('/tickets/:id/status', CASEWORKER, ({ params: { id } }, reply) =>
    change(reply, id, (values) => setStatusAsStaff(ctx, id, parseInput(statusForm, values).status)),
  );
}
