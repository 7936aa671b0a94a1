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
// by giving it an email. Anyone can make an account in her name, which staff may then join
// to her record. So before a case is shown in such an account, a caseworker checks whose it is.

const CHECKED = 'holderChecked';

const DEEDS: Record<string, string> = {
  'person.code': 'gave a code for it',
  'person.slip': 'printed a slip, which was used to open it',
  'person.join': 'joined another record to it',
};

export interface AccountHolder {
  /** Her email or, with none, her phone. */
  signsInAs: string | null;
  /** Codes and joins, oldest first. */
  events: { action: string; name: string | null; email: string; at: Instant }[];
}

/** Undefined for an account that she made herself, and that has had no code and no join. */
export async function findHolderToCheck(
  db: Reader,
  profileId: string,
): Promise<AccountHolder | undefined> {
  const { email, phone, createdAt, consentedAt } = await getProfileRow(db, profileId);
  const events = await db
    .selectFrom('staffLog')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['action', 'name', 'email', 'at'])
    .where('profileId', '=', profileId)
    .where('action', 'in', Object.keys(DEEDS))
    .orderBy('at')
    .orderBy('staffLog.id')
    .execute();
  // Only Create account records her consent at the moment that it makes the record.
  return events.length > 0 || consentedAt !== createdAt
    ? { signsInAs: email ?? phone, events }
    : undefined;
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
  const given = holder.events.map(
    (event) => `${nameOf(event)} ${DEEDS[event.action]} on ${showTime(event.at, zone)}.`,
  );
  return (
    <>
      <p className="notice waiting">
        This account signs in as <strong>{holder.signsInAs ?? 'no email or phone'}</strong>.{' '}
        {given.length > 0
          ? `${given.join(' ')} Someone other than her may have it.`
          : 'It was opened from a record that staff made, by a link mailed to the email on it.'}{' '}
        If it is not hers, give her a new code yourself first.
      </p>
      <label className="checkbox">
        <input type="checkbox" name={CHECKED} value={tickFor(holder)} />
        She has told me herself that this account is hers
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
