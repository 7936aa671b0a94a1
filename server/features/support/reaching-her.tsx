// Whether she is safe, and how and when to reach her.

import type { ReactElement, ReactNode } from 'react';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import type { Ticket } from '@contract/support';

import { Facts, LANGUAGE_NAMES, Phone, Tag, type Tone } from '../../backoffice/parts';
import { showAge, showTime } from '../../backoffice/times';
import type { ProfileRow } from '../../platform/db/tables';
import type { CaseFile } from './case-file';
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
  /** None for someone who is not on record. */
  profile: ProfileRow | undefined;
  zone: string;
  now: Instant;
}

function howToReach({ ticket, standing }: CaseFile, zone: string): string {
  const { mayCall, saidOfCallsAt } = standing;
  if (!ticket.profileId && ticket.contactMethod === 'App') return 'She has not said';
  // Her app cannot be the way while the case is not in it.
  if (ticket.hidden && ticket.contactMethod === 'App') return 'She has not asked for a call';
  if (!saidOfCallsAt) return CONTACT_WISHES[ticket.contactMethod];
  return `${mayCall ? 'You may call' : 'Do not call'}, she said on ${showTime(saidOfCallsAt, zone)}`;
}

function HerNumber({ file: { ticket, standing }, profile, zone }: Props): ReactNode {
  const { phoneChangedAt, phoneChangedBy } = profile ?? {};
  const phone = profile?.phone ?? ticket.phoneThen;
  const asked = ticket.phoneThen ?? phone;
  const dial = (number: string | null): ReactNode =>
    number && !standing.mayCall ? number : <Phone number={number} />;
  const isInApp = phoneChangedBy === 'app';
  const when = phoneChangedAt && ` on ${showTime(phoneChangedAt, zone)}`;
  if (asked !== phone) {
    // Otherwise the case has been joined to a record with another number.
    const isChanged = phoneChangedAt && phoneChangedAt >= ticket.createdAt;
    return (
      <>
        {dial(asked)} when she asked
        <p className="notice waiting">
          {isChanged ? (
            <>
              Her number was changed to {isInApp ? phone : dial(phone)}
              {isInApp ? ' in the app' : ' by staff'}
              {when}.{isInApp && ' Anyone who holds her phone can do that.'}
            </>
          ) : (
            `Her record now has ${phone}. Check that it is hers before you use it.`
          )}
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
  const { file, profile, zone, now } = props;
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
        Language: profile && LANGUAGE_NAMES[profile.language],
        Phone: <HerNumber {...props} />,
      }}
    />
  );
}
