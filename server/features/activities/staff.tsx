import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { EMPTY_FORM, type FormState } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Row } from '../../backoffice/parts';
import { show, submit, submitTo } from '../../backoffice/render';
import { showSpan } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { ById } from '../../platform/http/route-options';
import { activityPage, ActivityTags } from './activity-page';
import { cancelBookingAsStaff, getBooking } from './bookings';
import { ActivityForm, readActivityForm } from './form';
import {
  activitiesForStaff,
  cancelActivity,
  editActivity,
  getActivity,
  publishActivity,
} from './service';

export function activityPages(staff: FastifyInstance, ctx: Context): void {
  const { charity } = ctx;

  const newPage = (form: FormState): ReactElement => (
    <Page title="New activity" form={form}>
      <section>
        <ActivityForm charity={charity} />
      </section>
    </Page>
  );

  staff.get('/activities', async (request, reply) => {
    const query = readListQuery(request.query);
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      activitiesForStaff(ctx, query.view === 'past', slice),
    );
    const now = ctx.now();
    return show(
      reply,
      <Page title="Activities" action={{ label: 'New activity', href: '/staff/activities/new' }}>
        <Views views={{ '': 'Upcoming', past: 'Started and past' }} current={query.view} />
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

  staff.get('/activities/new', (_request, reply) => show(reply, newPage(EMPTY_FORM)));

  staff.post('/activities', (_request, reply) =>
    submit(reply, newPage, async (values) => {
      const id = await publishActivity(ctx, readActivityForm(values, charity));
      return `/staff/activities/${id}`;
    }),
  );

  staff.get<ById>('/activities/:id', async ({ params }, reply) =>
    show(reply, await activityPage(ctx, params.id, EMPTY_FORM)),
  );

  const change = submitTo('/staff/activities', (id, form) => activityPage(ctx, id, form));

  staff.post<ById>('/activities/:id', ({ params: { id } }, reply) =>
    change(reply, id, async (values) => {
      const activity = await getActivity(ctx.db.read, id);
      await editActivity(ctx, id, readActivityForm(values, charity, activity));
    }),
  );

  staff.post<ById>('/activities/:id/cancel', ({ params: { id } }, reply) =>
    change(reply, id, () => cancelActivity(ctx, id)),
  );

  staff.post<ById>('/bookings/:id/cancel', async ({ params: { id } }, reply) => {
    const { activityId } = await getBooking(ctx.db.read, id);
    return change(reply, activityId, () => cancelBookingAsStaff(ctx, id));
  });
}
