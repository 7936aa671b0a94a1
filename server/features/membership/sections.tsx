import type { ReactElement, ReactNode } from 'react';

import type { PlainDate } from '@contract/dates';
import {
  hasTerm,
  type MemberDetails,
  type Membership,
  type MembershipStatus,
  nextTerm,
} from '@contract/membership';

import { Input, TextArea } from '../../backoffice/fields';
import { Confirm, Form } from '../../backoffice/form';
import { Facts, Phone, Section, Tag, type Tone } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import { showDate, showTime } from '../../backoffice/times';
import type { MembershipFile } from './decisions';
import { describeDecision, describeDetails, membershipFacts, whoDecided } from './facts';

export const MAX_REASON = 500;

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  None: 'plain',
  Pending: 'waiting',
  Active: 'good',
  Rejected: 'danger',
  Expired: 'plain',
};

const REASON_HINT = `She reads this in the app. Up to ${MAX_REASON} characters.`;

interface Props {
  file: MembershipFile;
  zone: string;
  today: PlainDate;
}

interface PartProps extends Props {
  /** Her page's address. */
  person: string;
  shown: Shown;
}

/** With her emergency contact ready to call. */
function detailFacts(details: Pick<Membership, keyof MemberDetails>): Record<string, ReactNode> {
  const { emergencyName, emergencyPhone } = details;
  return {
    ...describeDetails(details),
    'Emergency contact': emergencyPhone && (
      <>
        {emergencyName}, <Phone number={emergencyPhone} />
      </>
    ),
  };
}

function Waiting({
  file: { membership, application },
  zone,
  today,
  person,
  shown,
}: PartProps): ReactElement | null {
  if (!application) return null;
  const term = nextTerm(membership.expiresAt, today);
  const [approved, applied] = [describeDetails(membership), describeDetails(application)];
  const details = Object.entries(detailFacts(application)).map(([name, value]) => [
    name,
    <>
      {value}
      {approved[name] !== applied[name] && (
        <span className="was">
          <Tag tone="waiting">Changed</Tag> from {approved[name]}
        </span>
      )}
    </>,
  ]);
  return (
    <Section title={membership.memberNo ? 'Decide on her renewal' : 'Decide on her application'}>
      <Facts
        facts={{ Applied: showTime(application.appliedAt, zone), ...Object.fromEntries(details) }}
      />
      <Form action={`${person}/approve`} button="Approve" shown={shown}>
        <Input
          name="expiresAt"
          label="Member through"
          type="date"
          hint={`Leave empty for 12 months: ${showDate(term.startsAt)} through ${showDate(term.expiresAt)}.`}
        />
      </Form>
      <Form action={`${person}/reject`} button="Reject" tone="outline" shown={shown}>
        <TextArea
          name="rejectReason"
          label="Reason for rejecting"
          rows={2}
          hint={REASON_HINT}
          required
        />
      </Form>
    </Section>
  );
}

function Standing({ file: { membership, application }, person, shown }: PartProps): ReactElement {
  const { status, renewalPending, memberNo } = membership;
  return (
    <Section title="Membership">
      <Facts
        facts={{
          Status: (
            <>
              <Tag tone={STATUS_TONES[status]}>{status}</Tag>{' '}
              {renewalPending && <Tag tone="waiting">Renewal waiting</Tag>}
            </>
          ),
          'Member number': memberNo,
          'Last day': showDate(membership.expiresAt),
          ...((memberNo || !application) && detailFacts(membership)),
        }}
      />
      {hasTerm(membership.status) && (
        <Confirm
          summary="Correct her last day"
          action={`${person}/last-day`}
          button="Save her last day"
          tone="outline"
          shown={shown}
        >
          <Input name="expiresAt" label="Her last day" type="date" required />
        </Confirm>
      )}
      {status === 'Active' && (
        <Confirm
          summary="End her membership"
          action={`${person}/end-membership`}
          button="End it now"
          shown={shown}
        >
          <p>She keeps her number and what she has booked, and may apply again.</p>
          <TextArea name="reason" label="Reason for ending" rows={2} hint={REASON_HINT} required />
        </Confirm>
      )}
    </Section>
  );
}

export function MembershipSections(props: Props): ReactElement {
  const { file, zone } = props;
  const parts = {
    ...props,
    person: `/staff/people/${file.membership.profileId}`,
    shown: membershipFacts(file, zone),
  };
  return (
    <>
      <Standing {...parts} />
      {file.decisions.length > 0 && (
        <Section title="Earlier decisions">
          <ul className="rows">
            {file.decisions.map((decision) => (
              <li key={decision.sequence}>
                <div className="prose">
                  {describeDecision(decision)}
                  <small>{whoDecided(decision, zone)}</small>
                </div>
              </li>
            ))}
          </ul>
        </Section>
      )}
      <Waiting {...parts} />
    </>
  );
}
