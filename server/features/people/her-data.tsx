import { sql } from 'kysely';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { wordNotice } from '@contract/notice-wording';

import { readableName } from '../../backoffice/returned';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { getProfileRow } from '../accounts/service';
import { getMembershipFile } from '../membership/decisions';
import { voiceOf } from '../notices/push-text';
import { listNotices } from '../notices/service';
import { wordAction } from '../staff/log-words';
import { getCaseFile } from '../support/casework';
import { getPhoto } from '../support/photos';
import { listTickets } from '../support/service';
import { FIELD_LABELS, type PersonField } from './fields';
import { listBookingsOf, listEnrollmentsOf, type Place } from './places';

const ALL = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };

/** They mean nothing outside the database, say what another says, or would let someone act as her. */
const LEFT_OUT =
  /^(id|key|sequence|searchName|staffEmail|openedBy|importedAs|author|sentAt|unreadFor\w+|isUnread)$|(Id|[hH]ash|Key)$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const STYLE = `body{max-width:48rem;margin:2rem auto;padding:0 1rem;font:1rem/1.7 system-ui}
dl{display:grid;grid-template-columns:11rem 1fr;padding-top:1rem;border-top:1px solid #ccc}
dt{color:#555}dd{margin:0;white-space:pre-wrap;overflow-wrap:anywhere}img{max-width:100%}`;

type Part = [title: string, entries: object[]];

async function ticketParts(ctx: Context, profileId: string): Promise<Part[]> {
  const parts: Part[] = [];
  for (const { id: ticketId } of await listTickets(ctx.db.read, profileId, ctx.now())) {
    const { ticket, thread } = await getCaseFile(ctx.db.read, ticketId, ctx.now());
    const entries = thread.map(async ({ kind, photoId, ...entry }) => ({
      from: { User: 'Her', Staff: 'Staff', note: 'Staff, as a private note' }[kind],
      ...entry,
      photo: photoId && (await getPhoto(ctx.db.read, { id: photoId, ticketId })),
    }));
    parts.push([`Ticket: ${ticket.subject}`, [ticket, ...(await Promise.all(entries))]]);
  }
  return parts;
}

function withYesOrNo({ cancelled, paid, ...place }: Place): object {
  return { ...place, calledOff: cancelled && true, paid: paid && true };
}

async function gather(ctx: Context, profileId: string): Promise<Part[]> {
  const db = ctx.db.read;
  const profile = await getProfileRow(db, profileId);
  const { membership, application, decisions } = await getMembershipFile(ctx, db, profileId);
  const notices = (await listNotices(db, { profileId, isLocked: false }, ALL)).map((notice) => {
    const { headline, subject, lines } = wordNotice(notice, voiceOf('en', ctx.charity.timeZone));
    return {
      createdAt: notice.createdAt,
      notice: [headline, subject, ...lines].join('\n'),
      read: notice.read,
    };
  });
  const signIns = db
    .selectFrom('refreshTokens')
    .leftJoin('pushDevices', 'pushDevices.sessionId', 'refreshTokens.sessionId')
    .select((eb) => [
      'carrier as pushesThrough',
      eb.fn.max('refreshTokens.expiresAt').as('signedInUntil'),
    ])
    .where('refreshTokens.profileId', '=', profileId)
    .groupBy(['refreshTokens.sessionId', 'carrier']);
  const marks = db
    .selectFrom('enrollments')
    .innerJoin('sessionMarks', 'enrollmentId', 'enrollments.id')
    .innerJoin('courseSessions', 'courseSessions.id', 'sessionId')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select([
      'title',
      'courseSessions.startAt',
      sql`case "attendance" when 'NoShow' then 'Absent' else 'Attended' end`.as('status'),
    ])
    .where('profileId', '=', profileId)
    .orderBy('courseSessions.startAt');
  const log = db
    .selectFrom('staffLog')
    .leftJoin('staff', 'staff.id', 'staffId')
    .select(['at', 'action', 'name as staffName'])
    .where('profileId', '=', profileId)
    .orderBy('at');
  return [
    [
      'Profile',
      [
        {
          ...profile,
          hasPassword: profile.passwordHash !== null,
          hasPin: profile.pinHash !== null,
        },
      ],
    ],
    ['Membership', [membership]],
    ['Waiting application', application ? [application] : []],
    ['Membership history', decisions],
    ['Bookings', (await listBookingsOf(db, profileId, ALL)).map(withYesOrNo)],
    ['Courses', (await listEnrollmentsOf(db, profileId)).map(withYesOrNo)],
    ['Attendance at courses', await marks.execute()],
    ...(await ticketParts(ctx, profileId)),
    ['Notices', notices],
    ['Phones and browsers where she is signed in', await signIns.execute()],
    [
      'What staff did with her records',
      (await log.execute()).map((line) => ({ ...line, action: wordAction(line.action) })),
    ],
  ];
}

function Value({ value, zone }: { value: unknown; zone: string }): ReactElement | string {
  if (value instanceof Uint8Array)
    return (
      <img alt="Photo" src={`data:image/jpeg;base64,${Buffer.from(value).toString('base64')}`} />
    );
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return INSTANT.test(String(value)) ? showTime(String(value), zone) : String(value);
}

/** All that is held about her, as one page that needs nothing else to open or print. */
export async function herData(ctx: Context, profileId: string): Promise<string> {
  const { name: charity, timeZone: zone } = ctx.charity;
  const parts = await gather(ctx, profileId);
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Personal data</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>{`What ${charity} holds about you`}</h1>
        <p>{`As of ${showTime(ctx.now(), zone)}. Times are in ${zone}. Passwords and PINs are kept in a form that cannot be read.`}</p>
        {parts.map(([title, entries], part) => (
          <section key={part}>
            <h2>{title}</h2>
            {entries.length === 0 && <p>None.</p>}
            {entries.map((entry, index) => (
              <dl key={index}>
                {Object.entries(entry)
                  .filter(
                    ([name, value]) =>
                      !LEFT_OUT.test(name) && ![null, undefined, '', 0].includes(value),
                  )
                  .flatMap(([name, value]) => [
                    <dt key={name}>{FIELD_LABELS[name as PersonField] ?? readableName(name)}</dt>,
                    <dd key={`${name}.value`}>
                      <Value value={value} zone={zone} />
                    </dd>,
                  ])}
              </dl>
            ))}
          </section>
        ))}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
