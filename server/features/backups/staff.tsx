import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { plainCharacters, requiredText } from '@contract/fields';

import { staffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { log } from '../../backoffice/log';
import { Page, PrintButton } from '../../backoffice/page';
import { Facts, Section } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showAge, showDay, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { readHubFacts } from '../../platform/db/hub-facts';
import { found, invalid, noLongerApplies, parseInput } from '../../platform/errors';
import { ADMIN } from '../../platform/http/route-options';
import { nextJob } from '../../platform/jobs/jobs';
import { backupFolder, copyRevocations, REVOCATIONS_FILE } from '../../platform/revocations';
import { sha256 } from '../../platform/secrets';
import { KEPT, listBackups } from './files';
import { askForBackup, BACKUP_HOUR, backupJob, isLate } from './nightly';
import { keepPublicHalf, loadAge, makeRecoveryKey } from './recovery-key';

const PAGE = '/staff/backups';
const BACKUPS = { label: 'Backups', href: PAGE };

/** They are the key's checksum, so they give none of it away. */
const CHECKED_CHARACTERS = 6;

/** For the overview, and the top of the page. */
export async function backupNotice(ctx: Context): Promise<ReactElement> {
  const [facts, now] = [await readHubFacts(ctx.db.read), ctx.now()];
  if (!facts.backupKey) {
    return (
      <p className="notice waiting">
        No backups are being made. <a href={`${PAGE}/key`}>Make the recovery key</a> to start them.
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
  const [{ backupKeyAt, backupAt }, job] = [await readHubFacts(db), await nextJob(db, backupJob)];
  const files = listBackups(backupFolder(ctx.storage));
  const [latest] = files;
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
      {backupKeyAt && (
        <>
          <Section title="The latest">
            <Facts
              facts={{
                Made: backupAt
                  ? `${showTime(backupAt, zone)}, ${showAge(backupAt, ctx.now())} ago`
                  : 'None yet',
                Size: latest && `${(latest.bytes / 1e6).toFixed(1)} MB`,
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
              It was made on {showDay(backupKeyAt, zone)}, and no backup opens without it. If it is
              lost, or someone else has seen it, <a href={`${PAGE}/key`}>make a new one</a>. Earlier
              backups still need the old one.
            </p>
          </Section>
        </>
      )}
    </Page>
  );
}

/** Each showing has a new key, which counts only once she shows that she has kept it. */
async function keyPage(ctx: Context): Promise<ReactElement> {
  const { secret, publicHalf } = await makeRecoveryKey();
  return (
    <Page
      title="Recovery key"
      back={BACKUPS}
      intro={`For the backups of ${ctx.charity.name}, from ${showDay(ctx.now(), ctx.charity.timeZone)}.`}
      actions={<PrintButton />}
    >
      <section>
        <p id="key" className="secret">
          {secret}
        </p>
        <p>
          Print this page twice, and keep the copies in two locked places. Whoever has this key and
          a backup can read every case. The server does not keep it, so without it no backup can
          ever be opened.
        </p>
        <p>
          To restore, type the key into a file, and run:{' '}
          <code>charity-membership restore BACKUP --key FILE</code>
        </p>
        <Form action={`${PAGE}/key`} button="Use this key">
          <input type="hidden" name="publicHalf" value={publicHalf} />
          <input
            type="hidden"
            name="endingHash"
            value={sha256(secret.slice(-CHECKED_CHARACTERS))}
          />
          <Input
            name="ending"
            label={`Its last ${CHECKED_CHARACTERS} characters, from your printed copy`}
            autoComplete="off"
            required
          />
        </Form>
      </section>
    </Page>
  );
}

const keyForm = z.object({
  publicHalf: requiredText,
  endingHash: requiredText,
  ending: requiredText,
});

export function backupPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/backups', ADMIN, async (_request, reply) => show(reply, await backupsPage(ctx)));
  staff.get('/backups/key', ADMIN, async (_request, reply) => show(reply, await keyPage(ctx)));

  const folder = backupFolder(ctx.storage);
  const downloads = {
    latest: async () => found(listBackups(folder)[0]).name,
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
      return reply
        .type('application/octet-stream')
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(createReadStream(join(folder, name)));
    });
  }

  staffAction(staff, ctx, '/backups/key', {
    access: 'admin',
    outcome: { name: 'backup.key', says: 'Backups are now made for that key.' },
    async prepare({ values }) {
      const { publicHalf, endingHash, ending } = parseInput(keyForm, values);
      if (sha256(plainCharacters(ending).replace(/\s/g, '').toUpperCase()) !== endingHash)
        throw invalid({
          ending: 'That was not how the key ended, so it is not used. Print this new one instead.',
        });
      try {
        new (await loadAge()).Encrypter().addRecipient(publicHalf);
      } catch {
        throw invalid({ publicHalf: 'INVALID' });
      }
      return publicHalf;
    },
    async run(trx, _posted, publicHalf) {
      await keepPublicHalf(trx, publicHalf, ctx.now());
      await askForBackup(trx, ctx.now());
    },
    next: () => PAGE,
    page: () => keyPage(ctx),
  });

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
