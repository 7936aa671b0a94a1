import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Activity } from '@contract/activities';
import { dateInZone, type Instant } from '@contract/dates';
import { text } from '@contract/fields';

import { type StaffAction, staffAction } from '../../backoffice/action';
import type { FormValues } from '../../backoffice/form-state';
import { Input } from '../../backoffice/fields';
import {
  FilterForm,
  Pager,
  readFilter,
  readListQuery,
  readPage,
  Views,
} from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { countOf, List, Section } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import type { Shown } from '../../backoffice/shown';
import { inZone, showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { groupBy } from '../../platform/group-by';
import type { ById } from '../../platform/http/route-options';
import { messageAction } from '../listings/staff';
import { copiedId, COPY_NOTE } from '../listings/summary';
import { isSpellingOnly, readReason, telling } from '../listings/telling-forms';
import { wantsDays } from '../listings/weekly-fields';
import { coverUpload } from '../pictures/photo-field';
import { ACTIVITIES, activityPage, ActivityRowLink } from './activity-page';
import { cancelBookingAsStaff } from './attendance';
import {
  activityCopy,
  activityFacts,
  ActivityForm,
  readActivityForm,
  readReach,
  weekFacts,
} from './form';
import { getBooking } from './seats';
import {
  cancelSeries,
  deleteSeries,
  editSeries,
  listSeries,
  makeLaterAlike,
  publishSeries,
  type Reach,
  type SeriesOutcome,
  within,
} from './series';
import {
  activitiesForStaff,
  activitySubject,
  getActivity,
  getActivityRow,
  getLiveActivity,
} from './service';

/** The message travels in a cookie, which has little room. */
const EXCEPTIONS_NAMED = 12;

const searchFilter = z.object({ q: text({ min: 0, max: 200 }).default('') });

function wordOutcome({ count, exceptions }: SeriesOutcome, zone: string): string {
  if (count === 0)
    return 'You changed nothing. To make the later ones like this one, use the button under Series.';
  const byValues = groupBy(exceptions.slice(0, EXCEPTIONS_NAMED), ({ kept }) => kept.join(', '));
  const leftAlone = [...byValues].map(([values, weeks]) => {
    const days = weeks.map(({ startAt }) => inZone(startAt, zone).toFormat('d LLL')).join(', ');
    return ` Left with ${weeks.length === 1 ? 'its' : 'their'} own ${values}: ${days}.`;
  });
  const more = exceptions.length - EXCEPTIONS_NAMED;
  const rest = more > 0 ? ` Series shows the other ${more}.` : '';
  return `Your changes are saved, for ${countOf(count, 'day')}.${leftAlone.join('')}${rest}`;
}

function Programme({
  activities,
  zone,
  now,
}: {
  activities: Activity[];
  zone: string;
  now: Instant;
}): ReactElement[] {
  const days = groupBy(activities, ({ startAt }) => showDay(startAt, zone));
  return [...days].map(([day, onDay]) => (
    <Section key={day} title={day}>
      <List empty="">
        {onDay.map((activity) => (
          <ActivityRowLink key={activity.id} {...{ activity, zone, now }} />
        ))}
      </List>
      {onDay.some(({ endAt, status }) => endAt > now && status !== 'Cancelled') && (
        <a className="aside" href={`/staff/days/${dateInZone(onDay[0].startAt, zone)}`}>
          Close this day, or message everyone
        </a>
      )}
    </Section>
  ));
}

export function activityPages(staff: FastifyInstance, ctx: Context): void {
  const { charity } = ctx;

  const newPage = (initial?: FormValues): ReactElement => (
    <Page title="New activity" back={ACTIVITIES} intro={initial && COPY_NOTE}>
      <section>
        <ActivityForm charity={charity} initial={initial} />
      </section>
    </Page>
  );

  staff.get('/activities', async (request, reply) => {
    const query = readListQuery(request);
    const isPast = query.view === 'past';
    const { filter, form } = readFilter(searchFilter, request);
    const search = filter?.q ?? '';
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      activitiesForStaff(ctx, { past: isPast, search }, slice),
    );
    return show(
      reply,
      <Page
        title="Activities"
        actions={
          <a className="button" href="/staff/activities/new">
            New activity
          </a>
        }
      >
        <Views views={{ '': 'Upcoming and under way', past: 'Past' }} current={query.view} />
        <FilterForm action="/staff/activities" button="Find" form={form}>
          <input type="hidden" name="view" value={query.view} />
          <Input name="q" label="Title, venue or category" type="search" />
        </FilterForm>
        <Programme activities={rows} zone={charity.timeZone} now={ctx.now()} />
        {rows.length === 0 && (
          <section className="quiet">
            {search ? 'No activity here has all these words.' : 'No activities here.'}{' '}
            {!isPast && !search && 'Start with New activity: one form makes a whole weekly series.'}
          </section>
        )}
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

  staff.get('/activities/new', async (request, reply) => {
    const id = copiedId(request);
    const row = id ? await getActivityRow(ctx.db.read, id) : undefined;
    return show(reply, newPage(row && activityCopy(ctx, row, await listSeries(ctx.db.read, row))));
  });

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
    isRedraw: wantsDays,
    upload: coverUpload(ctx),
    async run(trx, { values }) {
      const { fields, repeats } = readActivityForm(ctx, values);
      return {
        recordId: await publishSeries(trx, fields, repeats, charity.timeZone),
        says:
          repeats.length > 0
            ? `Published on ${repeats.length + 1} days. They are in the app now.`
            : undefined,
      };
    },
    next: onItsPage.next,
    page: () => newPage(),
  });

  async function shownWithin(db: Reader, id: string, reach: Reach): Promise<Shown> {
    const [, ...later] = await within(db, id, reach, ctx.now());
    return { ...(await onItsPage.shown(db, id)), ...weekFacts(later, charity) };
  }

  staffAction(staff, ctx, '/activities/:id', {
    ...onItsPage,
    shown: (db, id, values) => shownWithin(db, id, readReach(values)),
    upload: coverUpload(ctx),
    ...telling(
      { name: 'activity.edit', says: 'Your changes are saved.' },
      async (trx, { id, values }) => {
        const { fields } = readActivityForm(ctx, values, await getLiveActivity(trx, id));
        const editing = {
          now: ctx.now(),
          isSpelling: isSpellingOnly(values),
          reach: readReach(values),
        };
        const outcome = await editSeries(ctx, trx, id, fields, editing);
        return editing.reach === 'later' ? wordOutcome(outcome, charity.timeZone) : undefined;
      },
    ),
  });

  staffAction(staff, ctx, '/activities/:id/make-alike', {
    ...onItsPage,
    shown: (db, id) => shownWithin(db, id, 'later'),
    ...telling(
      { name: 'activity.makeAlike', says: 'The later ones were already like this one.' },
      async (trx, { id }) => {
        await getLiveActivity(trx, id);
        const count = await makeLaterAlike(ctx, trx, id);
        return count > 0
          ? `The later ones are now like this one. That changed ${countOf(count, 'day')}.`
          : undefined;
      },
    ),
  });

  staffAction(staff, ctx, '/activities/:id/cancel', {
    ...onItsPage,
    ...telling(
      { name: 'activity.cancel', says: 'The activity is cancelled.' },
      async (trx, { id, values }) => {
        const later = await cancelSeries(ctx, trx, id, readReason(values), readReach(values));
        return later > 0 ? `It is cancelled on ${later + 1} days.` : undefined;
      },
    ),
  });

  staffAction(staff, ctx, '/activities/:id/delete', {
    ...onItsPage,
    outcome: { name: 'activity.delete', says: 'The activity is deleted.' },
    shown: async (db, id) => activityFacts(await getActivity(db, id), charity),
    run: (trx, { id, values }) => deleteSeries(ctx, trx, id, readReach(values)),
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
    outcome: { name: 'booking.cancel', says: 'Her booking is cancelled.' },
    run: async (trx, { id }) => ({
      profileId: (await cancelBookingAsStaff(trx, id, ctx.now())).profileId,
    }),
    next: async (id) => onItsPage.next(await activityOf(id)),
    page: async (id, request) => onItsPage.page(await activityOf(id), request),
  });
}
