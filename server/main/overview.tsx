import type { FastifyInstance } from 'fastify';

import { readPage } from '../backoffice/lists';
import { Page } from '../backoffice/page';
import { Section } from '../backoffice/parts';
import { show } from '../backoffice/render';
import { Applicants } from '../features/membership/sections';
import { listApplicants } from '../features/membership/service';
import { listTicketsForStaff } from '../features/support/casework';
import { TicketList } from '../features/support/ticket-list';
import type { Context } from '../platform/context';

const SHOWN = 20;

export function overviewPage(staff: FastifyInstance, ctx: Context): void {
  staff.get('/', async (request, reply) => {
    const queue =
      request.staff?.role === 'caseworker' &&
      (await readPage(1, (slice) => listTicketsForStaff(ctx, 'queue', slice), SHOWN));
    const applicants = await readPage(1, (slice) => listApplicants(ctx.db.read, slice), SHOWN);
    const { name, timeZone } = ctx.charity;
    return show(
      reply,
      <Page title="Needs attention" intro={name}>
        {queue && (
          <Section title="Tickets">
            <TicketList tickets={queue.rows} zone={timeZone} empty="No ticket is waiting." />
            {queue.hasMore && <a href="/staff/tickets">The whole queue →</a>}
          </Section>
        )}
        <Section title="Applications and renewals">
          <Applicants applicants={applicants.rows} zone={timeZone} />
          {applicants.hasMore && <a href="/staff/people">Everyone who is waiting →</a>}
        </Section>
      </Page>,
    );
  });
}
