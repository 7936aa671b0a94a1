// Whether she is safe, and how and when to reach her.

import type { ReactElement, ReactNode } from 'react';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import type { Ticket } from '@contract/support';

import { Facts, Phone, Tag, type Tone } from '../../backoffice/parts';
import { showAge, showTime } from '../../backoffice/times';
import type { ProfileRow } from '../../platform/db/tables';
import type { CaseFile } from './casework';
import type { Standing } from './her-answers';
import { PHRASE_BOOK } from './phrase-book';

export const CONTACT_WISHES: Record<Ticket['contactMethod'], string> = {
  App: 'In the app only',
  Phone: 'Phone call',
  Message: 'Message to her phone',
};

const SAFE_TAGS: Record<NonNullable<Standing['safe']>['answer'], { name: string; tone: Tone }> = {
  Yes: { name: 'Safe', tone: 'good' },
  No: { name: 'Not safe', tone: 'danger' },
  DontKnow: { name: 'She does not know', tone: 'waiting' },
};

/** A number that was put in shortly before she asked may not be hers either. */
const RECENT_CHANGE_MS = 30 * DAY_MS;

interface Props {
  file: CaseFile;
  profile: ProfileRow;
  zone: string;
  now: Instant;
}

function howToReach({ ticket, standing }: CaseFile, zone: string): string {
  const { mayCall, saidOfCallsAt } = standing;
  if (!saidOfCallsAt) return CONTACT_WISHES[ticket.contactMethod];
  return `${mayCall ? 'You may call' : 'Do not call'}, she said on ${showTime(saidOfCallsAt, zone)}`;
}

function HerNumber({ file: { ticket, standing }, profile, zone }: Props): ReactNode {
  const { phone, phoneChangedAt, phoneChangedBy } = profile;
  const asked = ticket.phoneThen ?? phone;
  const dial = (number: string | null): ReactNode =>
    number && !standing.mayCall ? number : <Phone number={number} />;
  const isInApp = phoneChangedBy === 'app';
  const when = phoneChangedAt && ` on ${showTime(phoneChangedAt, zone)}`;
  if (asked !== phone) {
    return (
      <>
        {dial(asked)} when she asked
        <p className="notice waiting">
          Her number was changed to {isInApp ? phone : dial(phone)}
          {isInApp ? ' in the app' : ' by staff'}
          {when}.{isInApp && ' Anyone who holds her phone can do that.'}
        </p>
      </>
    );
  }
  const isRecent =
    isInApp && phoneChangedAt && phoneChangedAt > addMs(ticket.createdAt, -RECENT_CHANGE_MS);
  return (
    <>
      {dial(asked)}
      {isRecent && (
        <p className="notice waiting">
          This number was put in the app{when}. Anyone who holds her phone can do that.
        </p>
      )}
    </>
  );
}

export function ReachingHer(props: Props): ReactElement {
  const { file, zone, now } = props;
  const { safe, safeTimes } = file.standing;
  return (
    <Facts
      facts={{
        'Safe now': safe ? (
          <>
            <Tag tone={SAFE_TAGS[safe.answer].tone}>{SAFE_TAGS[safe.answer].name}</Tag>{' '}
            <small>{showAge(safe.at, now)} ago</small>
          </>
        ) : (
          'She has not said'
        ),
        'Contact her by': <strong>{howToReach(file, zone)}</strong>,
        'Safe times': safeTimes?.map((time) => PHRASE_BOOK.en.phrases[time]).join(', '),
        Phone: <HerNumber {...props} />,
      }}
    />
  );
}
