import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { plainCharacters, requiredText } from '@contract/fields';

import { staffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { Page, PrintButton } from '../../backoffice/page';
import { show } from '../../backoffice/render';
import type { Shown } from '../../backoffice/shown';
import { showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { type HubFacts, readHubFacts } from '../../platform/db/hub-facts';
import { invalid, parseInput } from '../../platform/errors';
import { ADMIN } from '../../platform/http/route-options';
import { sha256 } from '../../platform/secrets';
import { askForBackup } from './nightly';
import { keepPublicHalf, keyName, loadAge, makeRecoveryKey } from './recovery-key';

export const BACKUPS_PAGE = '/staff/backups';
export const KEY_PAGE = `${BACKUPS_PAGE}/key`;

/** They are the key's checksum, so they give none of it away. */
const CHECKED_CHARACTERS = 6;

/** For typing from paper. The last group is the one that is checked. */
const inGroups = (secret: string): string =>
  secret.replace('-1', '-1\n').replace(/\B(?=(\w{6})+$)/g, ' ');

/** So that she does not unknowingly replace the key that a colleague has just locked away. */
function keyInUse({ backupKey }: HubFacts): Shown {
  return { key: { label: 'The key in use', text: backupKey ? keyName(backupKey) : 'None' } };
}

/** Each showing has a new key, which counts only once she shows that she has kept it. */
async function keyPage(ctx: Context): Promise<ReactElement> {
  const [{ secret, publicHalf }, facts] = [
    await makeRecoveryKey(),
    await readHubFacts(ctx.db.read),
  ];
  return (
    <Page
      title={`Recovery key ${keyName(publicHalf)}`}
      tabTitle="Recovery key"
      back={{ label: 'Backups', href: BACKUPS_PAGE }}
      intro={`For the backups of ${ctx.charity.name}, from ${showDay(ctx.now(), ctx.charity.timeZone)}.`}
      actions={<PrintButton />}
    >
      {facts.backupKey && (
        <p className="notice waiting">
          {`Backups are made for key ${keyName(facts.backupKey)}. If you use this one instead, keep that too, for the earlier backups.`}
        </p>
      )}
      <section className="recovery-key">
        <p id="key" className="secret">
          {secret}
        </p>
        <p className="secret on-paper">{inGroups(secret)}</p>
        <p>
          Print this page twice, and keep the copies in two locked places. Whoever has this key and
          a backup can read every case. The server does not keep it, so without it no backup can
          ever be opened.
        </p>
        <p className="on-paper">
          To restore, type the key into a file, and run:{' '}
          <code>npx charity-membership restore BACKUP --key FILE</code>
        </p>
        <Form action={KEY_PAGE} button="Use this key" shown={keyInUse(facts)}>
          <input type="hidden" name="publicHalf" value={publicHalf} />
          <input
            type="hidden"
            name="endingHash"
            value={sha256(secret.slice(-CHECKED_CHARACTERS))}
          />
          <Input
            name="ending"
            label={`Its last ${CHECKED_CHARACTERS} characters, from your printed copy`}
            hint="The key has no letter O, only the digit 0."
            autoComplete="off"
            autoCapitalize="characters"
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

export function keyPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/backups/key', ADMIN, async (_request, reply) => show(reply, await keyPage(ctx)));

  staffAction(staff, ctx, '/backups/key', {
    access: 'admin',
    outcome: { name: 'backup.key', says: 'Backups are now made for that key.' },
    shown: async (db) => keyInUse(await readHubFacts(db)),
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
    next: () => BACKUPS_PAGE,
    page: () => keyPage(ctx),
  });
}
