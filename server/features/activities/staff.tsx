import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Row } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showSpan } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { ById } from '../../platform/http/route-options';
import { messageAction } from '../listings/staff';
import { isSpellingOnly, readReason, SAVED, toldOf } from '../listings/telling-forms';
import { activityPage, ActivityTags } from './activity-page';
import { cancelBookingAsStaff, getBooking } from './bookings';
import { activityFacts, ActivityForm, readActivityForm } from './form';
import {
  activitiesForStaff,
  activitySubject,
  cancelActivity,
  deleteActivity,
  editActivity,
  getActivity,
  getLiveActivity,
  publishActivity,
} from './service';

const CANCELLED = 'The activity is cancelled.';

export function activityPages(staff: FastifyInstance, ctx: Context): void {
  const { charity } = ctx;

  const newPage = (): ReactElement => (
    <Page title="New activity">
      <section>
        <ActivityForm charity={charity} />
      </section>
    </Page>
  );

  staff.get('/activities', async (request, reply) => {
    const query = readListQuery(request);
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      activitiesForStaff(ctx, query.view === 'past', slice),
    );
    const now = ctx.now();
    return show(
      reply,
      <Page title="Activities" action={{ label: 'New activity', href: '/staff/activities/new' }}>
        <Views views={{ '': 'Upcoming and under way', past: 'Past' }} current={query.view} />
        <section>
          <List empty="No activities here.">
            {rows.map((activity) => (
              <Row
                key={activity.id}
                href={`/staff/activities/${activity.id}`}
                title={activity.title}
                detail={`${showSpan(activity, charity.timeZone)} · ${activity.bookedCount} of ${activity.capacity} booked`}
              >
                <ActivityTags activity={activity} now={now} />
              </Row>
            ))}
          </List>
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

  staff.get('/activities/new', (_request, reply) => show(reply, newPage()));

  staff.get<ById>('/activities/:id', async (request, reply) =>
    show(reply, await activityPage(ctx, request.params.id, request)),
  );

  const onItsPage = {
    shown: async (db, id) => activityFacts(await getLiveActivity(db, id), charity),
    next: (id) => `/staff/activities/${id}`,
    page: (id, request) => activityPage(ctx, id, request),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/activities', {
    outcome: { name: 'activity.publish', says: 'Published. It is in the app now.' },
    run: async (trx, { values }) => ({
      recordId: await publishActivity(trx, readActivityForm(ctx, values)),
    }),
    next: onItsPage.next,
    page: newPage,
  });

  staffAction(staff, ctx, '/activities/:id', {
    ...onItsPage,
    outcome: { name: 'activity.edit', says: SAVED },
    async run(trx, { id, values }) {
      const stored = await getLiveActivity(trx, id);
      const editing = { now: ctx.now(), isSpelling: isSpellingOnly(values) };
      return toldOf(
        SAVED,
        await editActivity(trx, stored, readActivityForm(ctx, values, stored), editing),
      );
    },
  });

  staffAction(staff, ctx, '/activities/:id/cancel', {
    ...onItsPage,
    outcome: { name: 'activity.cancel', says: CANCELLED },
    run: async (trx, { id, values }) =>
      toldOf(CANCELLED, await cancelActivity(trx, id, readReason(values), ctx.now())),
  });

  staffAction(staff, ctx, '/activities/:id/delete', {
    ...onItsPage,
    outcome: { name: 'activity.delete', says: 'The activity is deleted.' },
    shown: async (db, id) => activityFacts(await getActivity(db, id), charity),
    run: (trx, { id }) => deleteActivity(trx, id),
    next: () => '/staff/activities',
  });

  staffAction(staff, ctx, '/activities/:id/message', {
    ...onItsPage,
    ...messageAction(ctx, 'activity.message', async (db, id) =>
      activitySubject(await getActivity(db, id)),
    ),
  });

  const activityOf = async (id: string): Promise<string> =>
    (await getBooking(ctx.db.read, id)).activityId;

  staffAction(staff, ctx, '/bookings/:id/cancel', {
    outcome: { name: 'booking.cancel', says: 'Her booking is cancelled, and the seat is free.' },
    run: async (trx, { id }) => ({
      profileId: (await cancelBookingAsStaff(trx, id, ctx.now())).profileId,
    }),
    next: async (id) => onItsPage.next(await activityOf(id)),
    page: async (id, request) => onItsPage.page(await activityOf(id), request),
  });
}
