import { z } from 'zod';

import { addDays, addYears, type PlainDate } from './dates';
import { agreement, anyText, phone, plainCharacters, plainDate, problem, text } from './fields';
import { LENGTHS } from './limits';

export const RENEWAL_WINDOW_DAYS = 30;
export const MINIMUM_AGE = 16;

/** The part of a membership that may be shown on, and saved to, the phone. */
export const membershipCardRecord = z.object({
  status: z.enum(['None', 'Pending', 'Active', 'Rejected', 'Expired']),
  renewalPending: z.boolean(),
  memberNo: z.string().nullable(),
  startsAt: z.string().nullable(),
  expiresAt: z.string().nullable(),
  rejectReason: z.string().nullable(),
});
export type MembershipCard = z.infer<typeof membershipCardRecord>;
export type MembershipStatus = MembershipCard['status'];

const appliedDetailsRecord = z.object({
  dateOfBirth: z.string().nullable(),
  employerDistrict: z.string().nullable(),
  permitLast4: z.string().nullable(),
});

export const membershipRecord = membershipCardRecord.extend({
  id: z.string().nullable(),
  profileId: z.string(),
  ...appliedDetailsRecord.shape,
  /** Of an application that waits or was rejected. */
  lastSent: appliedDetailsRecord.optional(),
  emergencyName: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  appliedAt: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipRecord>;

const applicationFields = z.object({
  dateOfBirth: plainDate,
  employerDistrict: text(LENGTHS.employerDistrict),
  permitLast4: anyText
    .overwrite(plainCharacters)
    .min(1, problem('REQUIRED'))
    .regex(/^[A-Za-z0-9]{4}$/, problem('INVALID_PERMIT'))
    .toUpperCase(),
  emergencyName: text(LENGTHS.emergencyName),
  emergencyPhone: phone,
  agreeToTerms: agreement,
});
export type Application = z.infer<typeof applicationFields>;

export type MemberDetails = Omit<Application, 'agreeToTerms'>;

export const emergencyContactInput = applicationFields.pick({
  emergencyName: true,
  emergencyPhone: true,
});
export type EmergencyContact = z.infer<typeof emergencyContactInput>;

export function applicationInput(today: () => PlainDate): typeof applicationFields {
  return applicationFields.extend({
    dateOfBirth: plainDate
      .refine((date) => date < today(), problem('NOT_IN_PAST'))
      .refine((date) => addYears(date, MINIMUM_AGE) <= today(), problem('TOO_YOUNG')),
  });
}

export function statusOn(
  { status, expiresAt }: Pick<MembershipCard, 'status' | 'expiresAt'>,
  today: PlainDate,
): MembershipStatus {
  return status === 'Active' && expiresAt !== null && expiresAt < today ? 'Expired' : status;
}

/** Whether she has been a member, and so has a card, current or not. */
export function hasTerm(status: MembershipStatus): boolean {
  return status === 'Active' || status === 'Expired';
}

export function renewalOpensOn(expiresAt: PlainDate): PlainDate {
  return addDays(expiresAt, -RENEWAL_WINDOW_DAYS);
}

/** Whether she may send the form today, as a first application or as a renewal. */
export function canApply(membership: MembershipCard, today: PlainDate): boolean {
  const { status, renewalPending, expiresAt } = membership;
  if (status === 'Pending' || renewalPending) return false;
  return status !== 'Active' || (expiresAt !== null && today >= renewalOpensOn(expiresAt));
}

export function nextTerm(
  previousExpiry: PlainDate | null,
  today: PlainDate,
): { startsAt: PlainDate; expiresAt: PlainDate } {
  const startsAt = previousExpiry && previousExpiry >= today ? addDays(previousExpiry, 1) : today;
  return { startsAt, expiresAt: addDays(addYears(startsAt, 1), -1) };
}
