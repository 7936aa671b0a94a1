import type { ReactElement } from 'react';

import type { PlainDate } from '@contract/dates';
import { type Membership, type MembershipStatus, nextTerm } from '@contract/membership';

import { Form, Input, TextArea } from '../../backoffice/form-parts';
import { Facts, List, Phone, Section, Tag, type Tone } from '../../backoffice/parts';
import { showDate, showTime } from '../../backoffice/times';
import { ContactRow } from '../accounts/contact-row';
import type { Applicant } from './service';

export const MAX_REASON = 500;

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  None: 'plain',
  Pending: 'waiting',
  Active: 'good',
  Rejected: 'danger',
  Expired: 'plain',
};

export function Applicants(props: { applicants: Applicant[]; zone: string }): ReactElement {
  return (
    <List empty="No application is waiting.">
      {props.applicants.map((applicant) => (
        <ContactRow
          key={applicant.profileId}
          contact={applicant}
          note={`Applied ${showTime(applicant.appliedAt, props.zone)}`}
        >
          <Tag tone="waiting">{applicant.memberNo ? 'Renewal' : 'New application'}</Tag>
        </ContactRow>
      ))}
    </List>
  );
}

interface MembershipProps {
  membership: Membership;
  zone: string;
  today: PlainDate;
}

function Decision({ membership, today }: MembershipProps): ReactElement {
  const person = `/staff/people/${membership.profileId}`;
  const term = nextTerm(membership.expiresAt, today);
  return (
    <Section title={membership.memberNo ? 'Decide on her renewal' : 'Decide on her application'}>
      <Form action={`${person}/approve`} button="Approve">
        <Input
          name="expiresAt"
          label="Member through"
          type="date"
          hint={`Leave empty for 12 months: ${showDate(term.startsAt)} through ${showDate(term.expiresAt)}.`}
        />
      </Form>
      <Form action={`${person}/reject`} button="Reject" tone="outline">
        <TextArea
          name="rejectReason"
          label="Reason for rejecting"
          rows={2}
          hint={`She reads this in the app. Up to ${MAX_REASON} characters.`}
          required
        />
      </Form>
    </Section>
  );
}

export function MembershipSections(props: MembershipProps): ReactElement {
  const { membership, zone } = props;
  const { status, renewalPending, emergencyName, emergencyPhone, appliedAt } = membership;
  return (
    <>
      <Section title="Membership">
        <Facts
          facts={{
            Status: (
              <>
                <Tag tone={STATUS_TONES[status]}>{status}</Tag>{' '}
                {renewalPending && <Tag tone="waiting">Renewal waiting</Tag>}
              </>
            ),
            'Member number': membership.memberNo,
            Expiry: showDate(membership.expiresAt),
            Applied: appliedAt && showTime(appliedAt, zone),
            'Date of birth': showDate(membership.dateOfBirth),
            'Employer district': membership.employerDistrict,
            'Work permit ends in': membership.permitLast4,
            'Emergency contact': emergencyPhone && (
              <>
                {emergencyName}, <Phone number={emergencyPhone} />
              </>
            ),
            'Rejected because': membership.rejectReason,
          }}
        />
      </Section>
      {(status === 'Pending' || renewalPending) && <Decision {...props} />}
    </>
  );
}
