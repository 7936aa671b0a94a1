import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { type Attendance, ATTENDANCES } from '@contract/attendance';
import { oneOf, requiredText } from '@contract/fields';

import { type Posted, staffAction } from '../../backoffice/action';
import { firstValue, type FormValues, readForm } from '../../backoffice/form-state';
import { show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { BookingRow, EnrollmentRow } from '../../platform/db/tables';
import { noLongerApplies, parseInput, Refusal } from '../../platform/errors';
import { gzipAnswers } from '../../platform/http/compression';
import { type ById, VOLUNTEER } from '../../platform/http/route-options';
import { markBooking, takeBackWalkIn } from '../activities/attendance';
import { getBooking, liveBooking, markRestAbsent } from '../activities/seats';
import {
  type Charge,
  paymentsOf,
  readSettlement,
  settle,
  settlementOf,
  stands,
} from '../cash/payments';
import { markRestOfClassAbsent, markSession } from '../courses/attendance';
import { everyEnrollment, getEnrollment } from '../courses/enrollments';
import { getSessionRow } from '../courses/sessions';
import { headcount } from '../listings/telling-forms';
import { DoorPage, PAID_VALUES, versionOf } from './door-page';
import { type Door, type DoorKind, doorPath, openDoor } from './doors';
import { takeTap } from './last-taps';
import { readDoorList } from './lines';

const markForm = z.object({ status: oneOf([...ATTENDANCES, 'Booked', 'Enrolled']) });
const studentForm = z.object({ enrollmentId: requiredText });

/** What the log calls a tap. */
const markAction = (values: FormValues): string =>
  `attendance.${ATTENDANCES.find((mark) => mark === values.status) ?? 'undo'}`;
const payAction = ({ paid }: FormValues): string =>
  `attendance.${{ Paid: 'pay', Waived: 'waive', none: 'unpay' }[readSettlement(paid) ?? 'none']}`;

/** A tap on one person's line. */
interface Tapped extends Posted {
  door: Door;
  profileId: string;
}

/** A list that was drawn while she had her place may mark her as here after she has lost it. */
function isFromList({ values }: Tapped): boolean {
  return 'was' in values;
}

async function mark(
  ctx: Context,
  trx: Trx,
  { door, profileId, values }: Tapped,
  stored: Attendance | null | undefined,
  save: (attendance: Attendance | null) => Promise<void>,
): Promise<void> {
  const { status } = parseInput(markForm, values);
  const wanted = ATTENDANCES.find((each) => each === status) ?? null;
  const change = {
    button: [door.id, profileId, 'mark'],
    stored: stored ?? 'Booked',
    wanted: wanted ?? 'Booked',
    shown: firstValue(values, 'was'),
    overrules: stored === 'Attended' ? 'A colleague has marked her as here.' : undefined,
  };
  if (await takeTap(trx, values, change, ctx.now())) await save(wanted);
}

function chargeAt({ kind, listingId, title, feeCents }: Door, profileId: string): Charge {
  const paidFor = kind === 'activities' ? 'Activity' : 'Course';
  return { profileId, kind: paidFor, forId: listingId, title, cents: feeCents };
}

async function pay(
  ctx: Context,
  trx: Trx,
  { door, profileId, values, staff }: Tapped,
): Promise<void> {
  const charge = chargeAt(door, profileId);
  const stored = settlementOf((await paymentsOf(trx, charge)).findLast(stands));
  const wanted = readSettlement(values.paid);
  const change = {
    button: [door.listingId, profileId, 'paid'],
    stored: stored ? PAID_VALUES[stored] : '',
    wanted: wanted ? PAID_VALUES[wanted] : '',
    shown: firstValue(values, 'wasPaid'),
    overrules: stored ? `A colleague has marked her fee as ${stored.toLowerCase()}.` : undefined,
  };
  if (await takeTap(trx, values, change, ctx.now()))
    await settle(ctx, trx, charge, wanted, staff.id);
}

async function doorPage(
  ctx: Context,
  kind: DoorKind,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const door = await openDoor(ctx, ctx.db.read, request.staff, kind, id);
  return <DoorPage {...{ ctx, door, request }} list={await readDoorList(ctx.db.read, door)} />;
}

function bookingTaps(staff: FastifyInstance, ctx: Context): void {
  const activityOf = async (id: string): Promise<string> =>
    (await getBooking(ctx.db.read, id)).activityId;
  function tap(
    path: string,
    nameOf: (values: FormValues) => string,
    run: (trx: Trx, tapped: Tapped, booking: BookingRow) => Promise<void>,
  ): void {
    staffAction(staff, ctx, `/bookings/:id/${path}`, {
      access: 'volunteer',
      outcome: (values) => ({ name: nameOf(values), says: '' }),
      async run(trx, posted) {
        const booking = await getBooking(trx, posted.id);
        const { activityId, profileId } = booking;
        const door = await openDoor(ctx, trx, posted.staff, 'activities', activityId);
        await run(trx, { ...posted, door, profileId }, booking);
        return { profileId };
      },
      next: async (id) =>
        `${doorPath({ kind: 'activities', id: await activityOf(id) })}#line-${id}`,
      page: async (id, request) => doorPage(ctx, 'activities', await activityOf(id), request),
    });
  }

  tap('attendance', markAction, async (trx, tapped, shown) => {
    if (shown.status === 'Cancelled' && !isFromList(tapped))
      throw noLongerApplies('Her booking has been cancelled.');
    // She may have booked again since.
    const [booking = shown] = await liveBooking(trx, shown);
    await mark(ctx, trx, tapped, booking.attendance, (attendance) =>
      markBooking(trx, booking, attendance, ctx.now()),
    );
  });
  tap('paid', payAction, (trx, tapped) => pay(ctx, trx, tapped));
  tap(
    'take-back',
    () => 'booking.takeBack',
    async (trx, { door, profileId, staff: me }, booking) => {
      if (booking.status === 'Cancelled') return;
      await takeBackWalkIn(trx, booking, ctx.now());
      await settle(ctx, trx, chargeAt(door, profileId), null, me.id);
    },
  );
}

function sessionTaps(staff: FastifyInstance, ctx: Context): void {
  function tap(
    path: string,
    nameOf: (values: FormValues) => string,
    run: (trx: Trx, tapped: Tapped, student: EnrollmentRow, stored?: Attendance) => Promise<void>,
  ): void {
    staffAction(staff, ctx, `/sessions/:id/${path}`, {
      access: 'volunteer',
      outcome: (values) => ({ name: nameOf(values), says: '' }),
      async run(trx, posted) {
        const door = await openDoor(ctx, trx, posted.staff, 'sessions', posted.id);
        const shown = await getEnrollment(trx, parseInput(studentForm, posted.values).enrollmentId);
        if (shown.courseId !== door.listingId) throw new Refusal('NOT_FOUND');
        // If she has enrolled again since, her marks have moved with her.
        const all = await everyEnrollment(trx, shown);
        const student = all.find(({ status }) => status !== 'Withdrawn') ?? all.at(-1) ?? shown;
        const stored = await trx
          .selectFrom('sessionMarks')
          .select('attendance')
          .where((eb) => eb.and({ sessionId: door.id, enrollmentId: student.id }))
          .executeTakeFirst();
        const tapped = { ...posted, door, profileId: student.profileId };
        if (student.status !== 'Enrolled' && !stored && !isFromList(tapped))
          throw noLongerApplies('She has no seat in this course.');
        await run(trx, tapped, student, stored?.attendance);
        return { recordId: student.id, profileId: student.profileId };
      },
      next: (enrollmentId, { id }) => `${doorPath({ kind: 'sessions', id })}#line-${enrollmentId}`,
      page: (id, request) => doorPage(ctx, 'sessions', id, request),
    });
  }

  tap('attendance', markAction, (trx, tapped, student, stored) =>
    mark(ctx, trx, tapped, stored, async (attendance) =>
      markSession(trx, await getSessionRow(trx, tapped.id), student.id, attendance, ctx.now()),
    ),
  );
  tap('paid', payAction, (trx, tapped) => pay(ctx, trx, tapped));
}

export async function doorLists(staff: FastifyInstance, ctx: Context): Promise<void> {
  // An open list is fetched again after each tap, often on a volunteer's own data.
  await gzipAnswers(staff);

  for (const kind of ['activities', 'sessions'] as const) {
    staff.get<ById>(`/${kind}/:id/door`, VOLUNTEER, async (request, reply) => {
      const door = await openDoor(ctx, ctx.db.read, request.staff, kind, request.params.id);
      const list = await readDoorList(ctx.db.read, door);
      if (readForm(request.query).version === versionOf(ctx, door, list))
        return reply.code(204).send();
      return show(reply, <DoorPage {...{ ctx, door, list, request }} />);
    });

    staffAction(staff, ctx, `/${kind}/:id/rest-absent`, {
      access: 'volunteer',
      outcome: {
        name: kind === 'activities' ? 'activity.restAbsent' : 'session.restAbsent',
        says: 'The rest are marked absent.',
      },
      async run(trx, { id, staff: me }) {
        const door = await openDoor(ctx, trx, me, kind, id);
        if (door.cancelled || door.startAt > ctx.now())
          throw noLongerApplies('Nobody is absent from something that has not started.');
        const count = await (kind === 'activities'
          ? markRestAbsent(trx, id)
          : markRestOfClassAbsent(trx, await getSessionRow(trx, id)));
        return { says: `Marked absent: ${headcount(count)}.` };
      },
      next: (id) => doorPath({ kind, id }),
      page: (id, request) => doorPage(ctx, kind, id, request),
    });
  }
  bookingTaps(staff, ctx);
  sessionTaps(staff, ctx);
}
