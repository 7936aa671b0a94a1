import type { MemberDetails, Membership } from '@contract/membership';

import { BY_COMMAND } from '../../backoffice/log';
import type { Shown } from '../../backoffice/shown';
import { showDate, showTime } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import type { OrNull } from '../../platform/db/tables';
import type { Decision, MembershipFile } from './history';
import { detailsOf, waitingIn } from './state';
import type { Days } from './terms';

/** By the names that staff read. */
export function describeDetails(
  details: Pick<Membership, keyof MemberDetails>,
): Record<string, string | null> {
  const { dateOfBirth, employerDistrict, permitLast4, emergencyName, emergencyPhone } = details;
  return {
    'Date of birth': showDate(dateOfBirth),
    'Employer district': employerDistrict,
    'Work permit ends in': permitLast4,
    'Emergency contact': [emergencyName, emergencyPhone].filter(Boolean).join(', '),
  };
}

export function describeDays({ startsAt, expiresAt }: OrNull<Days>): string {
  if (startsAt && expiresAt && startsAt > expiresAt)
    return `ended on its first day, ${showDate(startsAt)}`;
  return `${startsAt ? `${showDate(startsAt)} ` : ''}through ${showDate(expiresAt)}`;
}

export function describeDecision(decision: Decision): string {
  const { kind, reason, memberNo } = decision;
  const days = describeDays(decision);
  return {
    Approved: `Approved, ${days}`,
    Rejected: `Rejected: ${reason}`,
    Corrected: `Term corrected to ${days}`,
    Imported: `From the charity’s records, ${days}`,
    Ended: `Ended: ${reason}`,
    Renumbered: `Member number set to ${memberNo}`,
    Joined: 'Two records of hers were joined',
  }[kind];
}

export function whoDecided({ staffName, staffEmail, decidedAt }: Decision, zone: string): string {
  if (!decidedAt) return 'Who decided, and when, was not recorded';
  const who = staffEmail ? nameOf({ name: staffName, email: staffEmail }) : BY_COMMAND;
  return `${who}, ${showTime(decidedAt, zone)}`;
}

export function whoUndid(
  { undoerName, undoerEmail, undoneAt }: Decision,
  zone: string,
): string | null {
  const who = nameOf({ name: undoerName, email: undoerEmail ?? '' });
  return undoneAt && `Undone by ${who}, ${showTime(undoneAt, zone)}`;
}

export function membershipFacts(
  { membership, state, decisions }: MembershipFile,
  zone: string,
): Shown {
  const application = waitingIn(state);
  const details = describeDetails({ ...membership, ...detailsOf(application ?? state) });
  return {
    ...Object.fromEntries(
      decisions.map((decision) => [
        `decision${decision.sequence}`,
        {
          label: whoUndid(decision, zone) ?? whoDecided(decision, zone),
          text: describeDecision(decision) + (decision.undoneAt ? ' (undone)' : ''),
        },
      ]),
    ),
    application: {
      label: 'Application',
      text: application ? `Sent ${showTime(application.appliedAt, zone)}` : 'None is waiting',
    },
    ...Object.fromEntries(
      Object.entries(details).map(([label, text]) => [label, { label, text: text ?? '' }]),
    ),
  };
}
