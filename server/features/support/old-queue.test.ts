import { copyFileSync } from 'node:fs';

import { copyToPostgres } from '../../platform/db/postgres/transfer';
import { connect, databaseFile } from '../../platform/db/sqlite/connection';
import { casesOn } from '../../testing/casework';
import { wordsOf } from '../../testing/forms';
import { startServer } from '../../testing/harness';
import { dataFolder, removeFolders } from '../../testing/machine';
import { storageOf } from '../../testing/storage';

afterEach(removeFolders);

const LONG_AGO = '2020-01-02T00:00:00.000Z';
const RESOLVED = { status: 'Resolved', resolvedAt: LONG_AGO };

// What a row held, how it is tagged, and whether it still waits once it has been opened.
const OLD_ROWS = [
  [{ status: 'Open' }, 'Open', true],
  [{ status: 'InProgress' }, 'In progress', true],
  [{ cameBack: 'FollowUp' }, 'Awaiting', true],
  [{ cameBack: 'NoAnswer', urgency: 'Urgent' }, 'Urgent Awaiting', true],
  [{ cameBack: 'HandedOver' }, 'Needs an owner', false],
  [{ unreadForStaff: 1 }, 'Unread', false],
  [{ ...RESOLVED, cameBack: 'SheResolved', urgency: 'Urgent' }, 'To check', true],
  [{ ...RESOLVED, cameBack: 'FollowUp' }, 'Its day has come', true],
];

test('each kind of case in the queue of release 0.2.0 still waits, and says why', async () => {
  const folder = dataFolder();
  copyFileSync(`${__dirname}/../../platform/db/fixtures/0.2.0.db`, databaseFile(folder));
  const old = connect(folder);
  const quiet = {
    ...old.prepare(`select * from tickets where status = 'AwaitingUser'`).get(),
    ...{ urgency: 'Normal', requestHash: null, requestKey: null, ownerId: null },
    ...{ cameBack: null, unreadForStaff: 0, followUpOn: null, waitingSince: LONG_AGO },
  };
  const insert = old.prepare(
    `insert into tickets values (${Object.keys(quiet).map((name) => `@${name}`)})`,
  );
  const idOf = (index) => String(index).padStart(36, '0');
  OLD_ROWS.forEach(([row], index) =>
    insert.run({ ...quiet, ...row, id: idOf(index), subject: `Old row ${index}` }),
  );
  const { DATABASE_URL } = await storageOf(folder);
  if (DATABASE_URL) await copyToPostgres(old, DATABASE_URL);
  old.close();

  const server = await startServer({ folder });
  try {
    await server.travelTo(new Date().toISOString());
    const queue = wordsOf((await server.staff.get('/tickets')).text);
    for (const [index, [row, tag, waitsOn]] of OLD_ROWS.entries()) {
      expect(queue).toMatch(new RegExp(`Old row ${index} [^·]+· No owner ${tag}`));
      const path = `/tickets/${idOf(index)}`;
      await server.staff.get(path);
      const waiting = await casesOn(server.staff, '/tickets');
      expect([row, waiting.includes(path)]).toEqual([row, waitsOn]);
    }
  } finally {
    await server.stop();
  }
});
