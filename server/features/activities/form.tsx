import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Activity } from '@contract/activities';

import { Input, Select } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import type { FormValues } from '../../backoffice/form-state';
import { editable, type Shown } from '../../backoffice/shown';
import type { Context } from '../../platform/context';
import type { CharitySettings } from '../../platform/settings';
import {
  line,
  LINE_HINT,
  listingFacts,
  readListing,
  SeatFields,
  TitleFields,
} from '../listings/form';
import { WhoWillBeTold } from '../listings/telling-forms';
import { closingFact, readClosing, readSpan, timeFact } from '../listings/times';
import type { ActivityFields } from './service';

/** An activity keeps its category even after the charity stops offering it. */
function categoriesFor(charity: CharitySettings, activity?: Activity): string[] {
  return [...new Set([...charity.categories, ...(activity ? [activity.category] : [])])];
}

export function readActivityForm(
  ctx: Context,
  values: FormValues,
  stored?: Activity,
): ActivityFields {
  const form = new FormCheck(values);
  const category = z.enum(categoriesFor(ctx.charity, stored), 'Choose one of the categories.');
  const span = readSpan(ctx, form, { start: 'startAt', end: 'endAt' }, stored ? [stored] : []);
  const closing = stored && { ...stored, closesAt: stored.bookingClosesAt };
  return form.finish<ActivityFields>({
    ...readListing(form, stored?.bookedCount),
    ...span,
    category: form.read('category', line.pipe(category)),
    venue: form.read('venue', line),
    bookingClosesAt: readClosing(ctx, form, 'bookingClosesAt', span.startAt, closing),
  });
}

export function activityFacts(activity: Activity, charity: CharitySettings): Shown {
  const { startAt, endAt, bookingClosesAt: closesAt } = activity;
  const zone = charity.timeZone;
  return {
    ...listingFacts(activity, charity),
    ...editable('category', 'Category', activity.category),
    ...editable('venue', 'Venue', activity.venue),
    ...timeFact('startAt', 'Starts', startAt, zone),
    ...timeFact('endAt', 'Ends', endAt, zone),
    ...closingFact('bookingClosesAt', 'Booking closes', { startAt, closesAt }, zone),
  };
}

export function ActivityForm(props: {
  charity: CharitySettings;
  activity?: Activity;
  toTell?: number;
}): ReactElement {
  const { charity, activity } = props;
  return (
    <Form
      action={activity ? `/staff/activities/${activity.id}` : '/staff/activities'}
      button={activity ? 'Save changes' : 'Publish'}
      shown={activity && activityFacts(activity, charity)}
    >
      <TitleFields />
      <div className="grid">
        <Select name="category" label="Category" options={categoriesFor(charity, activity)} />
        <Input name="venue" label="Venue" hint={LINE_HINT} required />
      </div>
      <div className="grid">
        <Input
          name="startAt"
          label="Starts"
          type="datetime-local"
          hint={`Times are in ${charity.timeZone}.`}
          required
        />
        <Input name="endAt" label="Ends" type="datetime-local" required />
        <Input
          name="bookingClosesAt"
          label="Booking closes"
          type="datetime-local"
          hint="Leave empty to close at the start. Unless you change it, it moves with the start."
        />
      </div>
      <SeatFields currency={charity.currency} />
      <WhoWillBeTold count={props.toTell ?? 0} />
    </Form>
  );
}
