import { open, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { staffAction } from '../../backoffice/action';
import { Form } from '../../backoffice/form';
import { log } from '../../backoffice/log';
import { Page } from '../../backoffice/page';
import { Facts, Section } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showAge, showDay, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { readHubFacts } from '../../platform/db/hub-facts';
import { found, noLongerApplies } from '../../platform/errors';
import { ADMIN } from '../../platform/http/route-options';
import { nextJob } from '../../platform/jobs/jobs';
import { backupFolder, copyRevocations, REVOCATIONS_FILE } from '../../platform/revocations';
import { KEPT, listBackups } from './files';
import { BACKUPS_PAGE as PAGE, KEY_PAGE, keyPages } from './key-page';
import { askForBackup, BACKUP_HOUR, backupJob, isLate } from './nightly';
import { keyName } from './recovery-key';

/** For the overview, and the top of the page. */
export async function backupNotice(ctx: Context): Promise<ReactElement> {
  const [facts, now] = [await readHubFacts(ctx.db.read), ctx.now()];
  if (!facts.backupKey) {
    return (
      <p className="notice waiting">
        No backups are being made. <a href={KEY_PAGE}>Make the recovery key</a> to start them.
      </p>
    );
  }
  const age = facts.backupAt
    ? `The last backup was made ${showAge(facts.backupAt, now)} ago.`
    : 'No backup has been made yet.';
  return (
    <p className={isLate(facts, now) ? 'notice danger' : 'quiet'}>
      {isLate(facts, now) && 'The backup is late. '}
      {age} <a href={PAGE}>Backups</a>
    </p>
  );
}

async function backupsPage(ctx: Context): Promise<ReactElement> {
  const [db, zone] = [ctx.db.read, ctx.charity.timeZone];
  const [{ backupKey, backupKeyAt, backupAt }, job] = [
    await readHubFacts(db),
    await nextJob(db, backupJob),
  ];
  const folder = backupFolder(ctx.storage);
  const files = await listBackups(folder);
  const latest = files[0] && (await stat(join(folder, files[0].name)));
  return (
    <Page
      title="Backups"
      back={{ label: 'Settings', href: '/staff/settings' }}
      intro={`One is made each night at ${BACKUP_HOUR}:00. The last ${KEPT.days} days are kept, and ${KEPT.weeks} weeks before those.`}
    >
      {(!backupKeyAt || isLate({ backupAt, backupKeyAt }, ctx.now())) && (await backupNotice(ctx))}
      {job && (
        <p className={job.lastError ? 'notice danger' : 'notice'}>
          {job.lastError
            ? `The backup failed, and is tried again. ${job.lastError}`
            : 'A backup is being made. Reload this page to see it.'}
        </p>
      )}
      {backupAt && !latest && !job && (
        <p className="notice danger">
          The backups are no longer on this server. Take one now, and tell whoever runs it.
        </p>
      )}
      {backupKey && backupKeyAt && (
        <>
          <Section title="The latest">
            <Facts
              facts={{
                Made: backupAt
                  ? `${showTime(backupAt, zone)}, ${showAge(backupAt, ctx.now())} ago`
                  : 'None yet',
                Size: latest && `${(latest.size / 1e6).toFixed(1)} MB`,
                'Kept on this server': String(files.length),
              }}
            />
            <p>
              A backup that stays on the server is lost with it. Keep a copy elsewhere, with the
              list of revocations beside it, from which a restore knows who has been erased or shut
              out since.
            </p>
            <Form
              action={`${PAGE}/now`}
              button="Take one now"
              tone="outline"
              otherButtons={
                latest && (
                  <>
                    <a className="button outline" href={`${PAGE}/latest`}>
                      Download the latest
                    </a>
                    <a className="button outline" href={`${PAGE}/revocations`}>
                      Download the revocations
                    </a>
                  </>
                )
              }
            />
          </Section>
          <Section title="The recovery key">
            <p>
              Check that your printed copies are headed <strong>{keyName(backupKey)}</strong>. That
              key was made on {showDay(backupKeyAt, zone)}, and no backup opens without it. If it is
              lost, or someone else has seen it, <a href={KEY_PAGE}>make a new one</a>. Earlier
              backups still need the old one.
            </p>
          </Section>
        </>
      )}
    </Page>
  );
}

export function backupPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/backups', ADMIN, async (_request, reply) => show(reply, await backupsPage(ctx)));
  keyPages(staff, ctx);

  const folder = backupFolder(ctx.storage);
  const downloads = {
    latest: async () => found((await listBackups(folder))[0]).name,
    revocations: () =>
      copyRevocations(ctx.db, ctx.storage, { evenIfNone: true }).then(() => REVOCATIONS_FILE),
  };
  for (const [path, findName] of Object.entries(downloads)) {
    staff.get(`/backups/${path}`, ADMIN, async ({ staff: me }, reply) => {
      const name = await findName();
      await ctx.db.write((trx) =>
        log(trx, {
          staffId: me?.id ?? null,
          action: 'backup.download',
          summary: name,
          at: ctx.now(),
        }),
      );
      const file = await open(join(folder, name));
      // With its length, a browser knows a download that was cut short.
      const { size } = await file.stat();
      return reply
        .header('content-length', size)
        .type('application/octet-stream')
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file.createReadStream({ end: Math.max(size - 1, 0) }));
    });
  }

  staffAction(staff, ctx, '/backups/now', {
    access: 'admin',
    outcome: { name: 'backup.take', says: '' },
    async run(trx) {
      if (!(await readHubFacts(trx)).backupKey)
        throw noLongerApplies('Make the recovery key first.');
      await askForBackup(trx, ctx.now());
    },
    next: () => PAGE,
    page: () => backupsPage(ctx),
  });
}
