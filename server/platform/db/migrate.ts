import type Sqlite from 'better-sqlite3';

import { SetupError } from '../errors';
import { firstRelease } from './migrations/0001-first-release';
import { staffActionsAndJobs } from './migrations/0002-staff-actions-and-jobs';
import { listingVersions } from './migrations/0003-listing-versions';
import { notices } from './migrations/0004-notices';
import { seriesAndPictures } from './migrations/0005-series-and-pictures';
import { saferSupport } from './migrations/0006-safer-support';
import { peopleAndTeam } from './migrations/0007-people-and-team';
import { attendance } from './migrations/0008-attendance';

export interface Migration {
  name: string;
  release: string;
  run(sqlite: Sqlite.Database): void;
}

/** Append only: a released migration has already run on charities' data. */
export const MIGRATIONS: Migration[] = [
  { name: '0001-first-release', release: '0.1.0', run: (sqlite) => sqlite.exec(firstRelease) },
  { name: '0002-staff-actions-and-jobs', release: '0.2.0', run: staffActionsAndJobs },
  {
    name: '0003-listing-versions',
    release: '0.2.0',
    run: (sqlite) => sqlite.exec(listingVersions),
  },
  { name: '0004-notices', release: '0.2.0', run: (sqlite) => sqlite.exec(notices) },
  {
    name: '0005-series-and-pictures',
    release: '0.2.0',
    run: (sqlite) => sqlite.exec(seriesAndPictures),
  },
  { name: '0006-safer-support', release: '0.2.0', run: (sqlite) => sqlite.exec(saferSupport) },
  { name: '0007-people-and-team', release: '0.2.0', run: (sqlite) => sqlite.exec(peopleAndTeam) },
  { name: '0008-attendance', release: '0.2.0', run: (sqlite) => sqlite.exec(attendance) },
];

/** Applies what is missing in one transaction, so a failure leaves the database as it was. */
export function migrate(sqlite: Sqlite.Database, migrations = MIGRATIONS): void {
  const applyMissing = sqlite.transaction(() => {
    sqlite.exec(
      'create table if not exists "migrations" ("name" text primary key, "release" text not null)',
    );
    const applied = sqlite.prepare<[], Omit<Migration, 'run'>>('select * from "migrations"').all();
    const unknown = applied.find(({ name }) => !migrations.some((known) => known.name === name));
    if (unknown) {
      throw new SetupError(
        `${sqlite.name} is from a newer release, ${unknown.release} (migration ${unknown.name}). ` +
          'Install that release, or restore a backup from before the upgrade.',
      );
    }
    for (const { name, release, run } of migrations) {
      if (applied.some((done) => done.name === name)) continue;
      run(sqlite);
      sqlite.prepare('insert into "migrations" values (?, ?)').run(name, release);
    }
  });
  applyMissing.immediate();
}
