import type { Instant } from '@contract/dates';
import { wordNotice } from '@contract/notice-wording';

import { showDate, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { TypedBytes } from '../../platform/http/ranges';
import { getProfileRow } from '../accounts/service';
import { listPayments, showPayment } from '../cash/payments';
import { getMembershipFile } from '../membership/history';
import {
  describeDays,
  describeDecision,
  describeDetails,
  whoDecided,
  whoUndid,
} from '../membership/facts';
import { voiceOf } from '../notices/push-text';
import { listNotices } from '../notices/service';
import { postIdsFor } from '../posts/service';
import { wordAction } from '../staff/log-words';
import { getAttachment } from '../support/attachments';
import { detailFacts } from '../support/case-details';
import { type CaseFile, getCaseFile } from '../support/case-file';
import { CONTACT_WISHES } from '../support/reaching-her';
import { listTickets } from '../support/service';
import { inWords } from '../support/thread';
import { STATUSES } from '../support/ticket-list';
import { firstName } from '../support/tickets';
import { FIELDS, PERSON_FIELDS, showField } from './fields';
import { listBookingsOf, listEnrollmentsOf, listWaitsOf, type Place } from './places';
import { getRecord } from './records';

// Each field is named here, with its label. A column that is not named is never printed.

const ALL = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };
const WRITERS = { User: 'Her', Staff: 'Staff', note: 'Staff, as a private note' };

/** Values by their labels. */
export type Entry = Record<string, string | boolean | TypedBytes | null | undefined>;
export type Part = [title: string, entries: Entry[] | AsyncIterable<Entry>];

/** `hers` is safe to hand to her: of a case, it has only what her app shows. */
export type Copy = 'hers' | 'whole';

type Gatherer = (ctx: Context, profileId: string, time: ShowTime, copy: Copy) => Promise<Part[]>;
type ShowTime = (instant: Instant | null) => string | null;

const details: Gatherer = async (ctx, profileId, time) => {
  const db = ctx.db.read;
  const [record, profile] = [await getRecord(db, profileId), await getProfileRow(db, profileId)];
  const { membership, state, decisions } = await getMembershipFile(ctx, db, profileId);
  const { application, terms, termsAgreedAt } = state;
  const fields = PERSON_FIELDS.map((name) => [FIELDS[name].label, showField(name, record[name])]);
  const account = {
    'On record since': time(profile.createdAt),
    'Gave her consent': time(profile.consentedAt),
    'Her number last changed': time(profile.phoneChangedAt ?? null),
    'Last used the app': showDate(profile.lastSeenOn ?? null),
    'Kept on hold': profile.isHeld ? true : null,
    'Has a password': profile.passwordHash !== null,
    'Takes pushes of news': profile.newsPushes !== 0,
    'Has a PIN': profile.pinHash !== null,
    'Wrong PINs in a row': profile.pinFailures > 0 ? String(profile.pinFailures) : null,
  };
  const standing = {
    Status: membership.status,
    'Last applied': time(membership.appliedAt),
    'Agreed to the terms': time(termsAgreedAt),
    'Reason that staff gave': membership.rejectReason,
  };
  return [
    ['Profile', [{ ...Object.fromEntries(fields), ...account }]],
    ['Membership', [standing]],
    [
      application?.rejectReason ? 'Rejected application' : 'Waiting application',
      application
        ? [
            {
              Sent: time(application.appliedAt),
              ...describeDetails({ ...membership, ...application }),
            },
          ]
        : [],
    ],
    ['Terms', terms.map((term) => ({ Term: describeDays(term), 'Ended because': term.endReason }))],
    [
      'Membership history',
      decisions.map((decision) => ({
        Decision: describeDecision(decision),
        'Who and when': whoDecided(decision, ctx.charity.timeZone),
        Undone: whoUndid(decision, ctx.charity.timeZone),
      })),
    ],
  ];
};

const programme: Gatherer = async ({ db: { read: db }, charity }, profileId, time) => {
  const toEntry = (place: Place): Entry => ({
    Title: place.title,
    Starts: time(place.startAt),
    Status: place.status,
    Joined: time(place.createdAt),
    'Called off': place.cancelled ? true : null,
  });
  const marks = await db
    .selectFrom('enrollments')
    .innerJoin('sessionMarks', 'enrollmentId', 'enrollments.id')
    .innerJoin('courseSessions', 'courseSessions.id', 'sessionId')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select(['title', 'courseSessions.startAt', 'attendance'])
    .where('profileId', '=', profileId)
    .orderBy('courseSessions.startAt')
    .execute();
  return [
    ['Bookings', (await listBookingsOf(db, profileId, ALL)).map(toEntry)],
    ['Waitlists', (await listWaitsOf(db, profileId)).map(toEntry)],
    [
      'Payments',
      (await listPayments(db, { profileId })).map((payment) => ({
        For: payment.title,
        Amount: showPayment(payment, charity.currency),
        When: time(payment.takenAt),
        'Recorded by': payment.collector,
        Undone: time(payment.returnedAt),
      })),
    ],
    ['Courses', (await listEnrollmentsOf(db, profileId)).map(toEntry)],
    [
      'Attendance at courses',
      marks.map(({ title, startAt, attendance }) => ({
        Course: title,
        Session: time(startAt),
        Mark: attendance === 'NoShow' ? 'Absent' : 'Attended',
      })),
    ],
  ];
};

/** Each attachment is read only when its turn comes. */
async function* ticketEntries(
  db: Reader,
  facts: Entry,
  { ticket, thread }: CaseFile,
  time: ShowTime,
  copy: Copy,
): AsyncGenerator<Entry> {
  yield facts;
  for (const entry of thread) {
    const { kind, staffName, at, attachmentId: id, attachmentKind } = entry;
    if (kind === 'note' && copy === 'hers') continue;
    yield {
      From: WRITERS[kind],
      Name: copy === 'hers' ? firstName(staffName) : staffName,
      When: time(at),
      Text: inWords(entry, ticket),
      Attached:
        id &&
        attachmentKind &&
        (await getAttachment(db, { id, ticketId: ticket.id, kind: attachmentKind })),
    };
  }
}

async function* tickets(
  ctx: Context,
  profileId: string,
  time: ShowTime,
  copy: Copy,
): AsyncGenerator<Part> {
  const db = ctx.db.read;
  for (const { id: ticketId, hidden } of await listTickets(db, profileId, ctx.now())) {
    if (hidden && copy === 'hers') continue;
    const file = await getCaseFile(db, ticketId, ctx.now());
    const { ticket } = file;
    const ofCaseworkers = copy === 'whole' && {
      ...Object.fromEntries(
        Object.values(detailFacts(ticket, ctx.charity.currency)).map(({ label, text }) => [
          label,
          text,
        ]),
      ),
      'Shown in her app': !ticket.hidden,
      'Parked until': showDate(ticket.parkedUntil),
    };
    const facts = {
      Number: String(ticket.number),
      Urgency: ticket.urgency,
      Category: ticket.category,
      'Contact her by': CONTACT_WISHES[ticket.contactMethod],
      'Safe times': ticket.safeTimes?.join(', '),
      'Her number then': ticket.phoneThen,
      Status: STATUSES[ticket.status].name,
      Opened: time(ticket.createdAt),
      'Last changed': time(ticket.updatedAt),
      Resolved: time(ticket.resolvedAt),
      ...ofCaseworkers,
    };
    yield [`Ticket: ${ticket.subject}`, ticketEntries(db, facts, file, time, copy)];
  }
}

const traces: Gatherer = async (ctx, profileId, time) => {
  const [db, { charity }] = [ctx.db.read, ctx];
  const notices = await listNotices(
    db,
    { profileId, isLocked: false },
    ALL,
    await postIdsFor(ctx, profileId),
  );
  const signIns = await db
    .selectFrom('refreshTokens')
    .leftJoin('pushDevices', 'pushDevices.sessionId', 'refreshTokens.sessionId')
    .select((eb) => [
      'carrier',
      'device',
      'signedInAt',
      eb.fn.max('refreshTokens.expiresAt').as('until'),
    ])
    .where('refreshTokens.profileId', '=', profileId)
    .groupBy(['refreshTokens.sessionId', 'carrier', 'device', 'signedInAt'])
    .execute();
  return [
    [
      'Notices',
      notices.map((notice) => {
        const { headline, subject, lines } = wordNotice(notice, voiceOf('en', charity));
        const text = [headline, subject, ...lines].filter(Boolean).join('\n');
        return { Sent: time(notice.createdAt), Notice: text, Read: notice.read };
      }),
    ],
    [
      'Phones and browsers where she is signed in',
      signIns.map(({ carrier, device, signedInAt, until }) => ({
        Kind: device,
        'Signed in': time(signedInAt),
        'Signed in until': time(until),
        'Pushes go through': carrier,
      })),
    ],
  ];
};

/** It would tell of notes, and of cases that she has not been shown. */
const staffLog: Gatherer = async (ctx, profileId, time, copy) => {
  if (copy === 'hers') return [];
  const log = await ctx.db.read
    .selectFrom('staffLog')
    .leftJoin('staff', 'staff.id', 'staffId')
    .select(['at', 'action', 'name'])
    .where('profileId', '=', profileId)
    .orderBy('at')
    .execute();
  return [
    [
      'What staff did with her records',
      log.map(({ at, action, name }) => ({ When: time(at), What: wordAction(action), Who: name })),
    ],
  ];
};

export async function* gatherParts(
  ctx: Context,
  profileId: string,
  copy: Copy,
): AsyncGenerator<Part> {
  const time: ShowTime = (instant) => instant && showTime(instant, ctx.charity.timeZone);
  for (const gather of [details, programme, tickets, traces, staffLog])
    yield* await gather(ctx, profileId, time, copy);
}
