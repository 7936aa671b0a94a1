import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { type Activity, isBookingClosed } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { isUpcoming } from '@contract/schedule';

import { Confirm } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { Facts, List, Section, Tag } from '../../backoffice/parts';
import { showSpan, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { showFee } from '../listings/form';
import { ReasonFields } from '../listings/telling-forms';
import { tellingSections } from '../listings/telling-sections';
import { listAttendees } from './bookings';
import { activityFacts, ActivityForm } from './form';
import { getActivity, wasBooked } from './service';

export function ActivityTags({
  activity,
  now,
}: {
  activity: Activity;
  now: Instant;
}): ReactElement {
  const status = (): ReactElement => {
    if (activity.status === 'Cancelled') return <Tag tone="danger">Cancelled</Tag>;
    if (activity.endAt <= now) return <Tag tone="plain">Over</Tag>;
    if (activity.startAt <= now) return <Tag tone="good">Under way</Tag>;
    if (isBookingClosed(activity, now)) return <Tag tone="plain">Booking closed</Tag>;
    return <Tag tone={activity.status === 'Full' ? 'waiting' : 'good'}>{activity.status}</Tag>;
  };
  return (
    <>
      {activity.membersOnly && <Tag tone="plain">Members only</Tag>} {status()}
    </>
  );
}

export async function activityPage(
  ctx: Context,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const { charity } = ctx;
  const query = readListQuery(request);
  const activity = await getActivity(ctx.db.read, id);
  const attendees = await readPage(query.page, (slice) => listAttendees(ctx.db.read, id, slice));
  const isCancelled = activity.status === 'Cancelled';
  const telling = await tellingSections(ctx, { activityId: id }, activity.bookedCount, request);
  const toTell = isUpcoming(activity, ctx.now()) ? activity.bookedCount : 0;
  const shown = activityFacts(activity, charity);
  return (
    <Page title={activity.title} intro={<ActivityTags activity={activity} now={ctx.now()} />}>
      <Section title="Details">
        <Facts
          facts={{
            When: showSpan(activity, charity.timeZone),
            Venue: activity.venue,
            Booked: `${activity.bookedCount} of ${activity.capacity}`,
            Category: activity.category,
            Fee: showFee(activity.fee, charity),
            'Booking closes': showTime(activity.bookingClosesAt, charity.timeZone),
          }}
        />
      </Section>
      {telling.unseen}
      <Section title={isCancelled ? 'Who had booked' : 'Who is coming'}>
        <List empty={activity.bookedCount ? 'Nobody more.' : 'Nobody has booked.'}>
          {attendees.rows.map((attendee) => (
            <ContactRow key={attendee.bookingId} contact={attendee}>
              {isCancelled || (
                <Confirm
                  summary="Cancel booking"
                  action={`/staff/bookings/${attendee.bookingId}/cancel`}
                  button="Yes, cancel her booking"
                />
              )}
            </ContactRow>
          ))}
        </List>
        <Pager query={query} hasMore={attendees.hasMore} />
      </Section>
      {telling.messages}
      {isCancelled || (
        <>
          <Section title="Edit">
            <ActivityForm charity={charity} activity={activity} toTell={toTell} />
          </Section>
          <Confirm
            summary="Cancel this activity"
            action={`/staff/activities/${id}/cancel`}
            button="Yes, cancel the activity"
            shown={shown}
          >
            <ReasonFields toTell={toTell} />
          </Confirm>
        </>
      )}
      {(await wasBooked(ctx.db.read, activity)) || (
        <Confirm
          summary="Delete this activity"
          action={`/staff/activities/${id}/delete`}
          button="Yes, delete the activity"
          shown={shown}
        >
          <p>Nobody has booked it. This cannot be undone.</p>
        </Confirm>
      )}
    </Page>
  );
}
