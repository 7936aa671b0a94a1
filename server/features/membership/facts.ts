import type { MemberDetails, Membership } from '@contract/membership';

import { BY_COMMAND } from '../../backoffice/log';
import type { Shown } from '../../backoffice/shown';
import { showDate, showTime } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import type { Decision, MembershipFile } from './decisions';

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

export function describeDecision({ kind, reason, startsAt, expiresAt }: Decision): string {
  return {
    Approved: `Approved, ${showDate(startsAt)} through ${showDate(expiresAt)}`,
    Rejected: `Rejected: ${reason}`,
    Corrected: `Last day corrected to ${showDate(expiresAt)}`,
    Imported: `From the charity’s records, ${startsAt ? `${showDate(startsAt)} ` : ''}through ${showDate(expiresAt)}`,
    Ended: `Ended: ${reason}`,
  }[kind];
}

export function whoDecided({ staffName, staffEmail, decidedAt }: Decision, zone: string): string {
  if (!decidedAt) return 'Who decided, and when, was not recorded';
  const who = staffEmail ? nameOf({ name: staffName, email: staffEmail }) : BY_COMMAND;
  return `${who}, ${showTime(decidedAt, zone)}`;
}

export function membershipFacts(
  { membership, application, decisions }: MembershipFile,
  zone: string,
): Shown {
  const details = Object.entries(describeDetails(application ?? membership));
  return {
    ...Object.fromEntries(
      decisions.map((decision) => [
        `decision${decision.sequence}`,
        { label: whoDecided(decision, zone), text: describeDecision(decision) },
      ]),
    ),
    application: {
      label: 'Application',
      text: application ? `Sent ${showTime(application.appliedAt, zone)}` : 'None is waiting',
    },
    ...Object.fromEntries(details.map(([label, text]) => [label, { label, text: text ?? '' }])),
  };
}
