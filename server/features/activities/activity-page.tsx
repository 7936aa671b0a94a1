import type { ReactElement } from 'react';

import { type Activity, isBookingClosed } from '@contract/activities';
import type { Instant } from '@contract/dates';

import { Confirm } from '../../backoffice/form-parts';
import type { FormState } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Facts, List, Section, Tag } from '../../backoffice/parts';
import { showSpan, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { showFee } from '../listings/form';
import { listAttendees } from './bookings';
import { ActivityForm, activityValues } from './form';
import { getActivity } from './service';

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
  form: FormState,
): Promise<ReactElement> {
  const { charity } = ctx;
  const activity = await getActivity(ctx.db.read, id);
  const attendees = await listAttendees(ctx.db.read, id);
  const isCancelled = activity.status === 'Cancelled';
  const wasEdited = Object.keys(form.values).length > 0;
  const values = wasEdited ? form.values : activityValues(activity, charity.timeZone);
  return (
    <Page
      title={activity.title}
      intro={<ActivityTags activity={activity} now={ctx.now()} />}
      form={{ ...form, values }}
    >
      {wasEdited || (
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
      )}
      {wasEdited || (
        <Section title={isCancelled ? 'People to tell' : 'Who is coming'}>
          {isCancelled && attendees.length > 0 && (
            <p className="notice waiting">
              The app sends no notice. Call or message each person, so that nobody spends her rest
              day coming for nothing.
            </p>
          )}
          <List empty="Nobody has booked.">
            {attendees.map((attendee) => (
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
        </Section>
      )}
      {(wasEdited || !isCancelled) && (
        <Section title="Edit">
          <ActivityForm charity={charity} activity={activity} />
        </Section>
      )}
      {isCancelled || (
        <Confirm
          summary="Cancel this activity"
          action={`/staff/activities/${id}/cancel`}
          button="Yes, cancel the activity"
        >
          <p>This cannot be undone. You will get the list of people to tell.</p>
        </Confirm>
      )}
    </Page>
  );
}
