import { type Terms, termsDiffer } from '@contract/listings';

import type { Versions } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';

export const FIRST_VERSION: Versions = { version: 1, termsVersion: 1 };

export function nextVersion(
  { version, termsVersion }: Versions,
  before: Terms,
  after: Terms,
): Versions {
  return {
    version: version + 1,
    termsVersion: termsDiffer(before, after) ? version + 1 : termsVersion,
  };
}

/** She must not be held to terms that she has not seen. */
export function refuseIfChanged({ termsVersion }: Versions, versionSeen: number | undefined): void {
  if (versionSeen !== undefined && versionSeen < termsVersion) throw new Refusal('CHANGED');
}
