import type { ReactElement } from 'react';

import type { Instant } from '@contract/dates';

import { type FormValues, HIDDEN } from '../../backoffice/form-state';
import { showTime } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import type { Reader } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { sha256 } from '../../platform/secrets';
import { getProfileRow } from '../accounts/service';

// A coordinator may not read cases, but can get into a record that has no account: with a code, or
// by giving it an email. So before a case is shown in such an account, a caseworker checks whose it is.

const CHECKED = 'holderChecked';

export interface AccountHolder {
  email: string | null;
  /** Oldest first. */
  codes: { name: string | null; email: string; at: Instant }[];
}

/** Undefined for an account that she made herself, and for which no code was ever given. */
export async function findHolderToCheck(
  db: Reader,
  profileId: string,
): Promise<AccountHolder | undefined> {
  const { email, createdAt, consentedAt } = await getProfileRow(db, profileId);
  const codes = await db
    .selectFrom('staffLog')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['name', 'email', 'at'])
    .where('profileId', '=', profileId)
    .where('action', '=', 'person.code')
    .orderBy('at')
    .orderBy('staffLog.id')
    .execute();
  // Only Create account records her consent at the moment that it makes the record.
  return codes.length > 0 || consentedAt !== createdAt ? { email, codes } : undefined;
}

/** The tick is for what the page said, and does not cover a code or an email that came later. */
function tickFor(holder: AccountHolder): string {
  return sha256(JSON.stringify(holder));
}

export function HolderCheck(props: {
  holder: AccountHolder | undefined;
  zone: string;
}): ReactElement | null {
  const { holder, zone } = props;
  if (!holder) return null;
  const given = holder.codes.map(
    (code) => `${nameOf(code)} gave a code for it on ${showTime(code.at, zone)}.`,
  );
  return (
    <>
      <p className="notice waiting">
        This account signs in as <strong>{holder.email}</strong>.{' '}
        {given.length > 0
          ? `${given.join(' ')} Whoever had a code could have used it.`
          : 'It was opened from a record that staff made, by a link mailed to the email on it.'}{' '}
        If it is not hers, give her a new code yourself first.
      </p>
      <label className="checkbox">
        <input type="checkbox" name={CHECKED} value={tickFor(holder)} />
        She has told me herself that this email and account are hers
      </label>
    </>
  );
}

/** A program that posts without our page has no tick to give. */
export async function requireHolderChecked(
  db: Reader,
  profileId: string,
  values: FormValues,
): Promise<void> {
  const holder = HIDDEN.key in values && (await findHolderToCheck(db, profileId));
  if (holder && values[CHECKED] !== tickFor(holder))
    throw noLongerApplies(
      'Not shown. Check with her who has this account, and tick the box to say so.',
    );
}
