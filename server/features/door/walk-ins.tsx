import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { dateInZone } from '@contract/dates';
import { anyText } from '@contract/fields';
import type { Meeting } from '@contract/listings';

import { type Posted, staffAction } from '../../backoffice/action';
import { Checkbox, Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue } from '../../backoffice/form-state';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { countOf, List, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showDay } from '../../backoffice/times';
import { hasRole, type StaffMember } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { invalid, noLongerApplies, Refusal } from '../../platform/errors';
import { type ById, VOLUNTEER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { bookAsStaff, markBooking } from '../activities/attendance';
import { getBooking } from '../activities/seats';
import { getActivityRow } from '../activities/service';
import { enrollAsStaff, markSession } from '../courses/attendance';
import { getFullCourse } from '../courses/service';
import { getSessionRow } from '../courses/sessions';
import type { Admission } from '../listings/attendance';
import { addPerson, hasUnseen, SeenMatches } from '../people/adding';
import { MainDetails } from '../people/details-form';
import { listRecords, type PersonRecord } from '../people/records';
import { searchFilter } from '../people/search';
import { type Door, doorPath, openDoor, requireAccess } from './doors';
import { countLookUp, hasLookUpsLeft, likelyMatches, search, whenNobodyIsFound } from './look-ups';

const walkInFilter = searchFilter.extend({ door: optional(anyText) });

interface Listing {
  title: string;
  seatsFree: number;
  meetings: Meeting[];
}

const KINDS = {
  activities: {
    places: 'bookings',
    verb: 'Book',
    doors: 'activities',
    outcome: { name: 'booking.add', says: 'She is booked.' },
    async get(_ctx: Context, db: Reader, id: string): Promise<Listing> {
      const row = await getActivityRow(db, id);
      const seatsFree = row.capacity - row.bookedCount;
      return { title: row.title, seatsFree, meetings: [row] };
    },
    async seat(
      ctx: Context,
      trx: Trx,
      activityId: string,
      profileId: string,
      admission: Admission,
      door?: Door,
    ): Promise<string> {
      const id = await bookAsStaff(ctx, trx, { activityId, profileId }, admission);
      if (door) await markBooking(trx, await getBooking(trx, id), 'Attended', ctx.now());
      return id;
    },
  },
  courses: {
    places: 'enrollments',
    verb: 'Enroll',
    doors: 'sessions',
    outcome: { name: 'enrollment.add', says: 'She has a seat.' },
    async get(ctx: Context, db: Reader, id: string): Promise<Listing> {
      const course = await getFullCourse(db, id, ctx.now());
      return {
        title: course.title,
        seatsFree: course.capacity - course.enrolledCount,
        meetings: course.sessions,
      };
    },
    async seat(
      ctx: Context,
      trx: Trx,
      courseId: string,
      profileId: string,
      admission: Admission,
      door?: Door,
    ): Promise<string> {
      const id = await enrollAsStaff(ctx, trx, { courseId, profileId }, admission);
      if (door)
        await markSession(trx, await getSessionRow(trx, door.id), id, 'Attended', ctx.now());
      return id;
    },
  },
} as const;

type Kind = keyof typeof KINDS;

interface Visit {
  listing: Listing;
  /** The list that staff came from, and go back to. */
  door?: Door;
  /** She stands at that door, so she is marked as here too. */
  isHere: boolean;
}

async function openVisit(
  ctx: Context,
  db: Reader,
  kind: Kind,
  id: string,
  staff: StaffMember | null,
  doorId?: string,
): Promise<Visit> {
  const listing = await KINDS[kind].get(ctx, db, id);
  requireAccess(ctx, staff, listing.meetings);
  const door = doorId ? await openDoor(ctx, db, staff, KINDS[kind].doors, doorId) : undefined;
  if (door && door.listingId !== id) throw new Refusal('NOT_FOUND');
  return {
    listing,
    door,
    isHere: door !== undefined && dateInZone(door.startAt, ctx.charity.timeZone) <= today(ctx),
  };
}

function Found(props: {
  people: PersonRecord[];
  action: string;
  button: string;
  fields: ReactElement;
  day: string;
  empty: string;
}): ReactElement {
  return (
    <List empty={props.empty}>
      {props.people.map(({ id, fullName, memberNo, phone, expiresAt }) => (
        <li key={id} className="compact">
          <div>
            <strong>{fullName}</strong>{' '}
            {expiresAt && (
              <Tag tone={expiresAt >= props.day ? 'good' : 'plain'}>
                {expiresAt >= props.day ? 'Member' : 'Lapsed'}
              </Tag>
            )}
            <small>
              {[memberNo && `No. ${memberNo}`, phone && `Phone …${phone.slice(-4)}`]
                .filter(Boolean)
                .join(' · ')}
            </small>
          </div>
          <Form action={`${props.action}?person=${id}`} button={props.button}>
            <input type="hidden" name="profileId" value={id} />
            {props.fields}
          </Form>
        </li>
      ))}
    </List>
  );
}

async function addPage(
  ctx: Context,
  kind: Kind,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const { staff, returned } = request;
  const { filter, form } = readFilter(walkInFilter, request);
  const doorId = firstValue(returned?.values ?? {}, 'doorId') || filter?.door;
  const { listing, door, isHere } = await openVisit(ctx, ctx.db.read, kind, id, staff, doorId);
  const [page, isCoordinator] = [`/staff/${kind}/${id}`, hasRole(staff, 'coordinator')];
  const action = `${page}/${KINDS[kind].places}`;
  const isQuestion = isHere && returned?.code === 'FULL';
  const button = isQuestion
    ? 'Let her in, over capacity'
    : isHere
      ? 'Let her in'
      : `${KINDS[kind].verb} her`;
  const fields = (
    <>
      <input type="hidden" name="doorId" value={doorId ?? ''} />
      {isQuestion && <input type="hidden" name="overCapacity" value="on" />}
    </>
  );
  const isNewPerson = returned !== null && 'fullName' in returned.values;
  const picked = firstValue(returned?.values ?? {}, 'profileId');
  const found = isNewPerson
    ? await likelyMatches(ctx, staff, returned.values)
    : filter?.q && !picked
      ? await search(ctx, staff, filter.q)
      : undefined;
  const isOverLimit = found !== undefined && !(await countLookUp(ctx, staff, found));
  const allowed = isOverLimit ? undefined : found;
  const matches = (isNewPerson && allowed) || [];
  const people = picked ? await listRecords(ctx.db.read, [picked]) : allowed;
  // The weeks of a series all have one title.
  const meeting = door ?? (kind === 'activities' ? listing.meetings[0] : undefined);
  const facts = [
    listing.title,
    meeting && !isHere && showDay(meeting.startAt, ctx.charity.timeZone),
    `${countOf(Math.max(listing.seatsFree, 0), 'seat')} available`,
  ];
  return (
    <Page
      title={isHere ? 'Walk-in' : `${KINDS[kind].verb} someone`}
      intro={facts.filter(Boolean).join(' · ')}
      back={
        door
          ? { label: 'Door list', href: doorPath(door) }
          : isCoordinator
            ? { label: listing.title, href: page }
            : { label: 'Today', href: '/staff/today' }
      }
    >
      <FilterForm action={`${page}/add`} button="Find" form={form}>
        <input type="hidden" name="door" value={doorId ?? ''} />
        <Input
          name="q"
          label={isCoordinator ? 'Name, phone or number' : 'Whole phone or member no.'}
          autoComplete="off"
        />
      </FilterForm>
      {isOverLimit && (
        <p className="notice waiting" role="alert">
          You have looked up as many people as a volunteer may for now. Ask a coordinator to find
          her. You can still mark the door list, and add someone new.
        </p>
      )}
      {people && (people.length > 0 || !isNewPerson) && (
        <Section title={isNewPerson ? 'Is she one of these?' : 'Found'}>
          <Found
            {...{ people, action, button, fields }}
            day={today(ctx)}
            empty={whenNobodyIsFound(staff, filter?.q)}
          />
        </Section>
      )}
      <Section title="Someone new">
        <Form
          action={action}
          button={
            matches.length > 0 && !isQuestion
              ? 'She is someone else: add her'
              : `Add her, and ${button.toLowerCase()}`
          }
          tone="outline"
        >
          {fields}
          <SeenMatches matches={matches} />
          <MainDetails callingCode={ctx.charity.callingCode} />
          {isCoordinator && <Checkbox name="isMember" label="Make her a member now" />}
        </Form>
      </Section>
    </Page>
  );
}

/** Gives her id. A volunteer gives no more than a name, a phone and a language. */
async function personIn(
  ctx: Context,
  trx: Trx,
  { values, staff }: Posted,
  matches: PersonRecord[],
): Promise<string> {
  if (!('fullName' in values)) {
    const [person] = await listRecords(trx, [firstValue(values, 'profileId') ?? '']);
    if (!person) throw noLongerApplies('Her record is no longer here. Look for her again.');
    return person.id;
  }
  const { fullName, phone, language } = values;
  // This form has no email or member number, which could stand in for it.
  if (!firstValue(values, 'phone')?.trim()) throw invalid({ phone: 'REQUIRED' });
  const isMember = hasRole(staff, 'coordinator') ? values.isMember : undefined;
  const id = await addPerson(ctx, trx, { fullName, phone, language, isMember }, staff.id);
  if (hasUnseen(matches, values))
    throw noLongerApplies('Not added yet, because she may be here already. See above.');
  return id;
}

export function walkInPages(staff: FastifyInstance, ctx: Context): void {
  for (const kind of ['activities', 'courses'] as const) {
    const { places, doors, outcome, seat } = KINDS[kind];

    staff.get<ById>(`/${kind}/:id/add`, VOLUNTEER, async (request, reply) =>
      show(reply, await addPage(ctx, kind, request.params.id, request)),
    );

    staffAction(staff, ctx, `/${kind}/:id/${places}`, {
      access: 'volunteer',
      outcome,
      // Past her limit she may add a second record, which staff can join. A refusal would say that the phone is known.
      prepare: async ({ values, staff: me }) =>
        'fullName' in values && (await hasLookUpsLeft(ctx, me))
          ? likelyMatches(ctx, me, values)
          : [],
      async run(trx, posted, matches) {
        const { door, isHere } = await openVisit(
          ctx,
          trx,
          kind,
          posted.id,
          posted.staff,
          firstValue(posted.values, 'doorId'),
        );
        const profileId = await personIn(ctx, trx, posted, matches);
        const admission = { isAtDoor: isHere, isOverCapacity: posted.values.overCapacity === 'on' };
        const recordId = await seat(
          ctx,
          trx,
          posted.id,
          profileId,
          admission,
          isHere ? door : undefined,
        );
        return {
          recordId,
          profileId,
          says: isHere ? 'She is on the list, and marked as here.' : undefined,
        };
      },
      next(placeId, { id, values, staff: me }) {
        const doorId = firstValue(values, 'doorId');
        if (doorId) return `${doorPath({ kind: doors, id: doorId })}#line-${placeId}`;
        return hasRole(me, 'coordinator') ? `/staff/${kind}/${id}` : '/staff/today';
      },
      page: (id, request) => addPage(ctx, kind, id, request),
    });
  }
}
