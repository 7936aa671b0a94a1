import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { type Activity, isBeforeOpening, isBookingClosed } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { isUpcoming } from '@contract/schedule';

import { PAGE_SIZE } from '@contract/limits';

import { CopyLink } from '../../backoffice/copy';
import { Confirm, Form } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { Fullness, List, Row, Section, Tag, type Tone } from '../../backoffice/parts';
import { Tabs } from '../../backoffice/tabs';
import { showDay, showHours, showSpan, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { heldCashNotice } from '../cash/held';
import { showFee } from '../listings/form';
import { Summary } from '../listings/summary';
import { ReasonFields, WhoWillBeTold } from '../listings/telling-forms';
import { tellingTabs } from '../listings/telling-sections';
import { listAttendees } from './attendance';
import { type BookingState, STATE_NAMES, stateOf } from './booking-state';
import { wasBooked } from './changes';
import { activityFacts, ActivityForm, type Reaches, ReachField, weekFacts } from './form';
import { countBookers, laterIn, listSeries } from './series';
import { getActivityRow, toActivity } from './service';
import { countTurnout } from './turnout';
import { listWaiting } from './waitlist';

export const ACTIVITIES = { label: 'Activities', href: '/staff/activities' };

function ActivityTags({ activity, now }: { activity: Activity; now: Instant }): ReactElement {
  const status = (): ReactElement => {
    if (activity.status === 'Cancelled') return <Tag tone="danger">Cancelled</Tag>;
    if (activity.endAt <= now) return <Tag tone="plain">Over</Tag>;
    if (activity.startAt <= now) return <Tag tone="good">Under way</Tag>;
    if (isBookingClosed(activity, now)) return <Tag tone="plain">Booking closed</Tag>;
    if (isBeforeOpening(activity, now)) return <Tag tone="plain">Not open yet</Tag>;
    return <Tag tone={activity.status === 'Full' ? 'waiting' : 'good'}>{activity.status}</Tag>;
  };
  return (
    <>
      {activity.membersOnly && <Tag tone="plain">Members only</Tag>} {status()}
    </>
  );
}

/** Under a heading for its day, unless `title` gives that. */
export function ActivityRowLink(props: {
  activity: Activity;
  zone: string;
  now: Instant;
  title?: string;
}): ReactElement {
  const { activity, zone, now, title = activity.title } = props;
  return (
    <Row
      href={`/staff/activities/${activity.id}`}
      title={title}
      detail={`${showHours(activity, zone)} · ${activity.venue}`}
    >
      <ActivityTags activity={activity} now={now} />
      <Fullness taken={activity.bookedCount} of={activity.capacity} namesSeats />
    </Row>
  );
}

function StateTag({ state }: { state: BookingState }): ReactElement | null {
  const tones: Partial<Record<BookingState, Tone>> = {
    Attended: 'good',
    NoShow: 'plain',
    CannotCome: 'waiting',
  };
  const tone = tones[state];
  return tone ? <Tag tone={tone}>{STATE_NAMES[state]}</Tag> : null;
}

async function waitlistSection(
  ctx: Context,
  activity: Activity,
  request: FastifyRequest,
): Promise<ReactElement> {
  const query = readListQuery(request, 'waitPage');
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    listWaiting(ctx.db.read, activity.id, slice),
  );
  const canSeat = activity.status === 'Open' && isUpcoming(activity, ctx.now());
  return (
    <Section title="Waitlist">
      <p className="quiet">
        {activity.status === 'Cancelled' || !isUpcoming(activity, ctx.now())
          ? 'These never got a seat.'
          : isBookingClosed(activity, ctx.now())
            ? 'Booking has closed, so only you can give them a seat.'
            : 'A seat that comes free goes to the first of these, and she is told.'}
      </p>
      <List empty="Nobody more.">
        {rows.map((person, index) => (
          <ContactRow
            key={person.profileId}
            contact={person}
            note={`Position ${(query.page - 1) * PAGE_SIZE + index + 1}`}
          >
            {canSeat && (
              <Form
                action={`/staff/activities/${activity.id}/bookings?person=${person.profileId}`}
                button="Give her a seat"
                tone="outline"
              >
                <input type="hidden" name="profileId" value={person.profileId} />
              </Form>
            )}
          </ContactRow>
        ))}
      </List>
      <Pager query={query} hasMore={hasMore} />
    </Section>
  );
}

async function attendeeSection(
  ctx: Context,
  activity: Activity,
  request: FastifyRequest,
): Promise<ReactElement> {
  const query = readListQuery(request);
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    listAttendees(ctx.db.read, activity.id, slice),
  );
  const isCancelled = activity.status === 'Cancelled';
  return (
    <Section
      title={isCancelled || !isUpcoming(activity, ctx.now()) ? 'Who had booked' : 'Who is coming'}
    >
      <List empty={activity.bookedCount ? 'Nobody more.' : 'Nobody has booked.'}>
        {rows.map((attendee) => (
          <ContactRow key={attendee.bookingId} contact={attendee}>
            <StateTag state={stateOf(attendee)} />
            {isCancelled || attendee.attendance === 'Attended' || (
              <Confirm
                summary="Cancel booking"
                action={`/staff/bookings/${attendee.bookingId}/cancel`}
                button="Yes, cancel her booking"
              />
            )}
          </ContactRow>
        ))}
      </List>
      <Pager query={query} hasMore={hasMore} />
    </Section>
  );
}

export async function activityPage(
  ctx: Context,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const { charity } = ctx;
  const [db, zone, now] = [ctx.db.read, charity.timeZone, ctx.now()];
  const row = await getActivityRow(db, id);
  const activity = toActivity(row);
  const series = await listSeries(db, row);
  const later = laterIn(series, row, now);
  const { booked, waiting } = await countTurnout(db, id);
  const toTell = isUpcoming(row, now) ? booked + waiting : 0;
  const reaches: Reaches = {
    later: later.length,
    bookers: {
      this: booked,
      later: later.length > 0 ? await countBookers(db, [row, ...later]) : 0,
    },
  };
  // In a series the number depends on her choice, and stands beside it.
  const told = later.length > 0 ? (reaches.bookers.later > 0 ? 'booked' : 0) : toTell;
  const telling = await tellingTabs(ctx, { activityId: id }, booked, request);
  const shown = activityFacts(activity, charity);
  const cash = await heldCashNotice(ctx, [id], 'this activity');
  // The later weeks that may be cancelled with it, or were.
  const alike = series.filter(
    ({ startAt, cancelled }) => startAt > row.startAt && cancelled === row.cancelled,
  );
  const laterCash = await heldCashNotice(
    ctx,
    alike.map((week) => week.id),
    'its later days',
  );

  const actions = (
    <>
      {!row.cancelled && (
        <>
          <a className="button outline" href={`/staff/activities/${id}/door`}>
            Door list
          </a>
          <a className="button outline" href={`/staff/activities/${id}/add`}>
            Book someone
          </a>
        </>
      )}
      <CopyLink link={`${ctx.publicUrl}/activities/${id}`} />
      <a className="button outline" href={`/staff/activities/new?copy=${id}`}>
        Copy
      </a>
      <a className="button outline" href={`/staff/activities/${id}/list.csv`}>
        Export
      </a>
      {!row.cancelled && (
        <Confirm
          summary="Cancel this activity"
          action={`/staff/activities/${id}/cancel`}
          button="Yes, cancel the activity"
          shown={shown}
        >
          {cash}
          {laterCash}
          <ReasonFields toTell={told} />
          <ReachField {...reaches} />
        </Confirm>
      )}
      {(await wasBooked(db, row)) || (
        <Confirm
          summary="Delete"
          action={`/staff/activities/${id}/delete`}
          button="Yes, delete the activity"
          shown={shown}
        >
          <p>This cannot be undone. Only what nobody has booked can be deleted.</p>
          <ReachField {...reaches} />
        </Confirm>
      )}
    </>
  );
  const weeks = series.length > 1 && (
    <Section title="The series">
      {later.length > 0 && !row.cancelled && (
        <Confirm
          summary="Make the later ones like this one"
          action={`/staff/activities/${id}/make-alike`}
          button="Yes, make them alike"
          tone="outline"
          shown={{ ...shown, ...weekFacts(later, charity) }}
        >
          <p>
            Each later one keeps its day, and gets everything else from this one: hours, venue, fee,
            capacity, words and photo. Whoever has booked or is waiting is told of a new time, venue
            or fee.
          </p>
        </Confirm>
      )}
      <List empty="">
        {series.map((week) => (
          <ActivityRowLink
            key={week.id}
            activity={toActivity(week)}
            title={showDay(week.startAt, zone)}
            zone={zone}
            now={now}
          />
        ))}
      </List>
    </Section>
  );
  const edit = !row.cancelled && (
    <Section title="Edit">
      <ActivityForm charity={charity} activity={activity} later={later} reaches={reaches}>
        <WhoWillBeTold toTell={told} />
      </ActivityForm>
    </Section>
  );

  return (
    <Page
      title={activity.title}
      back={ACTIVITIES}
      intro={<ActivityTags activity={activity} now={now} />}
      actions={actions}
    >
      {row.cancelled === 1 && (
        <>
          {cash}
          {laterCash}
        </>
      )}
      <Summary
        pictureId={activity.pictureId}
        facts={{
          When: showSpan(activity, zone),
          Venue: activity.venue,
          'Seats taken': <Fullness taken={activity.bookedCount} of={activity.capacity} />,
          Fee: showFee(activity.fee, charity),
          Category: activity.category,
          'Booking opens': row.bookingOpensAt && showTime(row.bookingOpensAt, zone),
          'Booking closes':
            row.bookingClosesAt < row.startAt && showTime(row.bookingClosesAt, zone),
        }}
      />
      <Tabs
        first={telling.first}
        tabs={[
          { id: 'people', name: 'Booked', content: await attendeeSection(ctx, activity, request) },
          {
            id: 'waitlist',
            name: `Waitlist (${waiting})`,
            content: waiting > 0 && (await waitlistSection(ctx, activity, request)),
          },
          ...telling.tabs,
          { id: 'series', name: 'Series', content: weeks },
          { id: 'edit', name: 'Edit', content: edit },
        ]}
      />
    </Page>
  );
}
