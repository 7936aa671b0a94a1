import type { ReactElement, ReactNode } from 'react';

import type { PlainDate } from '@contract/dates';
import {
  canApply,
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
import { describeDetails, membershipFacts } from './facts';
import type { MembershipFile } from './history';
import { History, Terms } from './history-sections';
import { detailsOf, waitingIn } from './state';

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

export interface PartProps extends Props {
  /** Her page's address. */
  person: string;
  shown: Shown;
}

/** With her emergency contact ready to call. */
function detailFacts(details: Pick<Membership, keyof MemberDetails>): Record<string, ReactNode> {
  const { emergencyName, emergencyPhone } = details;
  return {
    ...describeDetails(details),
    'Emergency contact': (emergencyName ?? emergencyPhone) && (
      <>
        {emergencyName && `${emergencyName}, `}
        <Phone number={emergencyPhone} />
      </>
    ),
  };
}

export function LastDayField({
  after,
  today,
}: {
  after: PlainDate | null;
  today: PlainDate;
}): ReactElement {
  const term = nextTerm(after, today);
  return (
    <Input
      name="expiresAt"
      label="Member through"
      type="date"
      hint={`Leave empty for 12 months: ${showDate(term.startsAt)} through ${showDate(term.expiresAt)}.`}
    />
  );
}

function Waiting({
  file: { membership, state },
  zone,
  today,
  person,
  shown,
}: PartProps): ReactElement | null {
  const application = waitingIn(state);
  if (!application) return null;
  const sent = { ...membership, ...detailsOf(application) };
  const [approved, applied] = [describeDetails(membership), describeDetails(sent)];
  const details = Object.entries(detailFacts(sent)).map(([name, value]) => [
    name,
    <>
      {value}
      {approved[name] && approved[name] !== applied[name] && (
        <span className="was">
          <Tag tone="waiting">Changed</Tag> from {approved[name]}
        </span>
      )}
    </>,
  ]);
  return (
    <Section title={membership.expiresAt ? 'Decide on her renewal' : 'Decide on her application'}>
      <Facts
        facts={{ Applied: showTime(application.appliedAt, zone), ...Object.fromEntries(details) }}
      />
      <Form
        action={`${person}/approve`}
        button="Approve"
        shown={shown}
        otherButtons={
          <button className="outline" name="andNext" value="on">
            Approve and next
          </button>
        }
      >
        <LastDayField after={membership.expiresAt} today={today} />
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

function Standing({ file: { membership, state }, today, person, shown }: PartProps): ReactElement {
  const { status, renewalPending, memberNo, expiresAt } = membership;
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
          'Last day': showDate(expiresAt),
          ...((expiresAt || !waitingIn(state)) && detailFacts(membership)),
        }}
      />
      {canApply(membership, today) && (
        <Confirm
          summary={expiresAt ? 'Renew her membership' : 'Make her a member'}
          action={`${person}/admit`}
          button={expiresAt ? 'Yes, renew it' : 'Yes, make her a member'}
          tone="outline"
          shown={shown}
        >
          <LastDayField after={expiresAt} today={today} />
        </Confirm>
      )}
      <Confirm
        summary={memberNo ? 'Correct her member number' : 'Enter her member number'}
        action={`${person}/member-no`}
        button="Save her number"
        tone="outline"
        shown={shown}
        initial={{ memberNo: memberNo ?? '' }}
      >
        <Input name="memberNo" label="Her number" autoComplete="off" required />
      </Confirm>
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

export interface FeeSections {
  fee: ReactNode;
  payments: ReactNode;
}

export function MembershipSections({ fee, payments, ...props }: Props & FeeSections): ReactElement {
  const { file, zone } = props;
  const parts = {
    ...props,
    person: `/staff/people/${file.membership.profileId}`,
    shown: membershipFacts(file, zone),
  };
  // An applicant's fee comes first, since Approve and next leaves her page.
  const isApplying = Boolean(waitingIn(file.state));
  return (
    <>
      {isApplying && fee}
      <Waiting {...parts} />
      <Standing {...parts} />
      {!isApplying && fee}
      {payments}
      <Terms {...parts} />
      <History {...parts} />
    </>
  );
}
