import { SetupError } from '../../errors';
import { firstRelease } from './0001-first-release';
import { staffActionsAndJobs } from './0002-staff-actions-and-jobs';
import { listingVersions } from './0003-listing-versions';
import { notices } from './0004-notices';
import { seriesAndPictures } from './0005-series-and-pictures';
import { saferSupport } from './0006-safer-support';
import { peopleAndTeam } from './0007-people-and-team';
import { attendance } from './0008-attendance';
import { scheduleIndex } from './0009-schedule-index';
import { currentNews } from './0010-current-news';
import { terms } from './0011-terms';
import { herOwnChoices } from './0012-her-own-choices';
import { helpWithoutWriting } from './0013-help-without-writing';
import { caseload } from './0014-caseload';
import { reachingEveryone } from './0015-reaching-everyone';
import { anOwnedHub } from './0016-an-owned-hub';
import { aFairSunday } from './0017-a-fair-sunday';
import type { Step } from './step';

export interface Applied {
  name: string;
  release: string;
}

export interface Migration extends Applied {
  /** In SQL that both engines take. */
  steps: Step[];
}

/** Append only: a released migration has already run on charities' data. */
export const MIGRATIONS: Migration[] = [
  { name: '0001-first-release', release: '0.1.0', steps: [firstRelease] },
  { name: '0002-staff-actions-and-jobs', release: '0.2.0', steps: staffActionsAndJobs },
  { name: '0003-listing-versions', release: '0.2.0', steps: [listingVersions] },
  { name: '0004-notices', release: '0.2.0', steps: [notices] },
  { name: '0005-series-and-pictures', release: '0.2.0', steps: [seriesAndPictures] },
  { name: '0006-safer-support', release: '0.2.0', steps: [saferSupport] },
  { name: '0007-people-and-team', release: '0.2.0', steps: [peopleAndTeam] },
  { name: '0008-attendance', release: '0.2.0', steps: [attendance] },
  { name: '0009-schedule-index', release: '0.2.0', steps: [scheduleIndex] },
  { name: '0010-current-news', release: '0.3.0', steps: [currentNews] },
  { name: '0011-terms', release: '0.3.0', steps: terms },
  { name: '0012-her-own-choices', release: '0.3.0', steps: [herOwnChoices] },
  { name: '0013-help-without-writing', release: '0.3.0', steps: [helpWithoutWriting] },
  { name: '0014-caseload', release: '0.3.0', steps: caseload },
  { name: '0015-reaching-everyone', release: '0.3.0', steps: [reachingEveryone] },
  { name: '0016-an-owned-hub', release: '0.3.0', steps: [anOwnedHub] },
  { name: '0017-a-fair-sunday', release: '0.3.0', steps: [aFairSunday] },
];

export const CREATE_LIST =
  'create table if not exists "migrations" ("name" text primary key, "release" text not null)';

export function missingMigrations(
  applied: Applied[],
  where: string,
  migrations = MIGRATIONS,
): Migration[] {
  const unknown = applied.find(({ name }) => !migrations.some((known) => known.name === name));
  if (unknown) {
    throw new SetupError(
      `${where} is from a newer release, ${unknown.release} (migration ${unknown.name}). ` +
        'Install that release, or restore a backup from before the upgrade.',
    );
  }
  return migrations.filter(({ name }) => !applied.some((done) => done.name === name));
}

export function refuseOlder(applied: Applied[], where: string): void {
  if (missingMigrations(applied, where).length === 0) return;
  throw new SetupError(
    `${where} is from an earlier release, and is left as it is. ` +
      'Take a backup, and upgrade it by starting "serve". Then run this again.',
  );
}
