import type { FastifyInstance } from 'fastify';

import { readPage } from '../backoffice/lists';
import { Page } from '../backoffice/page';
import { Section } from '../backoffice/parts';
import { show } from '../backoffice/render';
import { showTime } from '../backoffice/times';
import { hasRole } from '../backoffice/viewer';
import { backupNotice } from '../features/backups/staff';
import { todaySection } from '../features/door/today';
import { stillToTell } from '../features/listings/telling-sections';
import { Applicants } from '../features/membership/applicants';
import { listApplicants } from '../features/membership/service';
import { scrubJob } from '../features/people/jobs';
import { headlines } from '../features/reports/headlines';
import { listOneEach } from '../features/support/caseload';
import { listCaseworkers } from '../features/support/caseworkers';
import { OnCallNotice } from '../features/support/on-call-page';
import { WaitingCases } from '../features/support/ticket-list';
import type { Context } from '../platform/context';
import { VOLUNTEER } from '../platform/http/route-options';
import { failureIn, nextJob } from '../platform/jobs/jobs';
import { firstSteps } from './first-steps';
import { storageTroubles } from './health';
import { LANES } from './jobs';

const SHOWN = 20;

async function listTroubles(ctx: Context): Promise<string[]> {
  const troubles = await storageTroubles(ctx);
  for (const lane of LANES) {
    const cause = await failureIn(ctx.db.read, lane);
    if (cause) troubles.push(`${lane.trouble} ${cause}`);
  }
  return troubles.map((trouble) => `${trouble} Tell whoever runs the server.`);
}

export function overviewPage(staff: FastifyInstance, ctx: Context): void {
  staff.get('/', VOLUNTEER, async (request, reply) => {
    if (!hasRole(request.staff, 'coordinator')) return reply.redirect('/staff/today', 303);
    const queue =
      hasRole(request.staff, 'caseworker') &&
      (await readPage(1, ({ limit }) => listOneEach(ctx, limit), SHOWN));
    const applicants = await readPage(1, (slice) => listApplicants(ctx.db.read, slice), SHOWN);
    const troubles = await listTroubles(ctx);
    const scrub = await nextJob(ctx.db.read, scrubJob);
    // Today leads the page, and on a Sunday is long enough to push the tickets out of sight.
    const hasUrgent = queue && queue.rows.some(({ urgency }) => urgency === 'Urgent');
    const { name, timeZone } = ctx.charity;
    return show(
      reply,
      <Page title="Needs attention" intro={name}>
        {troubles.map((trouble) => (
          <p key={trouble} className="notice danger">
            {trouble}
          </p>
        ))}
        {scrub && !scrub.failures && (
          <p className="notice">
            Erased records are gone. Their last traces will be removed from the disk on{' '}
            {showTime(scrub.runAt, timeZone)}.
          </p>
        )}
        {hasUrgent && (
          <p className="notice danger">
            <a href="/staff/tickets">An urgent ticket is waiting.</a>
          </p>
        )}
        {queue && <OnCallNotice team={await listCaseworkers(ctx.db.read)} ctx={ctx} />}
        {hasRole(request.staff, 'admin') && (await backupNotice(ctx))}
        {await firstSteps(ctx, request.staff)}
        {await todaySection(ctx)}
        {queue && (
          <Section title="Tickets">
            <WaitingCases cases={queue.rows} now={ctx.now()} />
            {(queue.hasMore || queue.rows.some(({ others }) => others)) && (
              <a href="/staff/tickets">The whole queue →</a>
            )}
          </Section>
        )}
        {await stillToTell(ctx)}
        <Section title="Applications and renewals">
          <Applicants applicants={applicants.rows} zone={timeZone} />
          {applicants.hasMore && (
            <a href="/staff/people?view=applicants">Everyone who is waiting →</a>
          )}
        </Section>
        <Section title="In figures">{await headlines(ctx)}</Section>
      </Page>,
    );
  });
}
