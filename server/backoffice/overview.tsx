import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { listApplicants } from '../membership/service';
import { Applicants } from '../membership/staff';
import { listTicketsForStaff } from '../support/casework';
import { TicketList } from '../support/ticket-list';
import { readPage } from './lists';
import { Page } from './page';
import { Section } from './parts';
import { show } from './render';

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
