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
import { noLongerApplies, parseInput } from '../../platform/errors';
import { gzipAnswers } from '../../platform/http/compression';
import { type ById, VOLUNTEER } from '../../platform/http/route-options';
import { markBooking, markRestAbsent } from '../activities/attendance';
import { getBooking, release, updateBooking } from '../activities/bookings';
import { getStudent, markRestOfClassAbsent, markSession } from '../courses/attendance';
import { getSessionRow } from '../courses/sessions';
import { headcount } from '../listings/telling-forms';
import { DoorPage, versionOf } from './door-page';
import { type DoorKind, doorPath, listLines, openDoor } from './doors';

const markForm = z.object({ status: oneOf([...ATTENDANCES, 'Booked', 'Enrolled']) });
const studentForm = z.object({ enrollmentId: requiredText });

/** `stored` is her mark now. A list that has not yet shown a colleague's Here cannot overrule it. */
function readMark(values: FormValues, stored: Attendance | null | undefined): Attendance | null {
  const { status } = parseInput(markForm, values);
  const was = firstValue(values, 'was');
  if (stored === 'Attended' && status !== stored && was && was !== stored)
    throw noLongerApplies('A colleague has marked her as here.');
  return ATTENDANCES.find((mark) => mark === status) ?? null;
}

/** What the log calls a tap. */
const markAction = (values: FormValues): string =>
  `attendance.${ATTENDANCES.find((mark) => mark === values.status) ?? 'undo'}`;
const payAction = ({ paid }: FormValues): string => (paid ? 'attendance.pay' : 'attendance.unpay');

async function doorPage(
  ctx: Context,
  kind: DoorKind,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const door = await openDoor(ctx, ctx.db.read, request.staff, kind, id);
  return <DoorPage {...{ ctx, door, request }} lines={await listLines(ctx.db.read, door)} />;
}

function bookingTaps(staff: FastifyInstance, ctx: Context): void {
  const activityOf = async (id: string): Promise<string> =>
    (await getBooking(ctx.db.read, id)).activityId;
  function tap(
    path: string,
    nameOf: (values: FormValues) => string,
    run: (trx: Trx, booking: BookingRow, values: FormValues) => Promise<void>,
  ): void {
    staffAction(staff, ctx, `/bookings/:id/${path}`, {
      access: 'volunteer',
      outcome: (values) => ({ name: nameOf(values), says: '' }),
      async run(trx, { id, values, staff: me }) {
        const booking = await getBooking(trx, id);
        await openDoor(ctx, trx, me, 'activities', booking.activityId);
        await run(trx, booking, values);
        return { profileId: booking.profileId };
      },
      next: async (id) =>
        `${doorPath({ kind: 'activities', id: await activityOf(id) })}#line-${id}`,
      page: async (id, request) => doorPage(ctx, 'activities', await activityOf(id), request),
    });
  }

  tap('attendance', markAction, (trx, { id, attendance }, values) =>
    markBooking(trx, id, readMark(values, attendance), ctx.now()),
  );
  tap('paid', payAction, (trx, { id }, { paid }) => updateBooking(trx, id, { paid: paid ? 1 : 0 }));
  tap(
    'take-back',
    () => 'booking.takeBack',
    async (trx, booking) => {
      if (booking.status === 'Cancelled') return;
      if (!booking.walkIn || booking.attendance === 'Attended')
        throw noLongerApplies('Only a walk-in who is not marked as here can be removed.');
      await release(trx, booking, 'her');
    },
  );
}

function sessionTaps(staff: FastifyInstance, ctx: Context): void {
  function tap(
    path: string,
    nameOf: (values: FormValues) => string,
    run: (trx: Trx, student: EnrollmentRow, posted: Posted) => Promise<unknown>,
  ): void {
    staffAction(staff, ctx, `/sessions/:id/${path}`, {
      access: 'volunteer',
      outcome: (values) => ({ name: nameOf(values), says: '' }),
      async run(trx, posted) {
        const { listingId } = await openDoor(ctx, trx, posted.staff, 'sessions', posted.id);
        const student = await getStudent(
          trx,
          listingId,
          parseInput(studentForm, posted.values).enrollmentId,
        );
        await run(trx, student, posted);
        return { recordId: student.id, profileId: student.profileId };
      },
      next: (enrollmentId, { id }) => `${doorPath({ kind: 'sessions', id })}#line-${enrollmentId}`,
      page: (id, request) => doorPage(ctx, 'sessions', id, request),
    });
  }

  tap('attendance', markAction, async (trx, student, { id, values }) => {
    const stored = await trx
      .selectFrom('sessionMarks')
      .select('attendance')
      .where((eb) => eb.and({ sessionId: id, enrollmentId: student.id }))
      .executeTakeFirst();
    await markSession(
      trx,
      await getSessionRow(trx, id),
      student.id,
      readMark(values, stored?.attendance),
      ctx.now(),
    );
  });
  tap('paid', payAction, (trx, { id }, { values }) =>
    trx
      .updateTable('enrollments')
      .set({ paid: values.paid ? 1 : 0 })
      .where('id', '=', id)
      .execute(),
  );
}

export async function doorLists(staff: FastifyInstance, ctx: Context): Promise<void> {
  // An open list is fetched again after each tap, often on a volunteer's own data.
  await gzipAnswers(staff);

  for (const kind of ['activities', 'sessions'] as const) {
    staff.get<ById>(`/${kind}/:id/door`, VOLUNTEER, async (request, reply) => {
      const door = await openDoor(ctx, ctx.db.read, request.staff, kind, request.params.id);
      const lines = await listLines(ctx.db.read, door);
      if (readForm(request.query).version === versionOf(ctx, door, lines))
        return reply.code(204).send();
      return show(reply, <DoorPage {...{ ctx, door, lines, request }} />);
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
