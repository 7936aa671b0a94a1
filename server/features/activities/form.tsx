import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Activity } from '@contract/activities';

import { Form, Input, Select } from '../../backoffice/form-parts';
import type { FormValues } from '../../backoffice/form-state';
import { localTime, toInputValue } from '../../backoffice/times';
import { invalid, parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import type { CharitySettings } from '../../platform/settings';
import {
  CLOSES_TOO_LATE,
  closingValue,
  ENDS_TOO_EARLY,
  line,
  LINE_HINT,
  listingFields,
  listingValues,
  SeatFields,
  TitleFields,
} from '../listings/form';
import type { ActivityFields } from './service';

/** An activity keeps its category even after the charity stops offering it. */
function categoriesFor(charity: CharitySettings, activity?: Activity): string[] {
  return [...new Set([...charity.categories, ...(activity ? [activity.category] : [])])];
}

export function readActivityForm(
  values: FormValues,
  charity: CharitySettings,
  activity?: Activity,
): ActivityFields {
  const time = localTime(charity.timeZone);
  const schema = z.object({
    ...listingFields,
    category: line.pipe(z.enum(categoriesFor(charity, activity), 'Choose one of the categories.')),
    venue: line,
    startAt: time,
    endAt: time,
    bookingClosesAt: optional(time),
  });
  const { fee, ...fields } = parseInput(schema, values);
  const { startAt, endAt, bookingClosesAt = startAt } = fields;
  if (endAt <= startAt) throw invalid({ endAt: ENDS_TOO_EARLY });
  if (bookingClosesAt > startAt) throw invalid({ bookingClosesAt: CLOSES_TOO_LATE });
  return { ...fields, bookingClosesAt, feeCents: fee };
}

export function activityValues(activity: Activity, zone: string): FormValues {
  return {
    ...listingValues(activity),
    category: activity.category,
    venue: activity.venue,
    startAt: toInputValue(activity.startAt, zone),
    endAt: toInputValue(activity.endAt, zone),
    bookingClosesAt: closingValue(activity.bookingClosesAt, activity.startAt, zone),
  };
}

export function ActivityForm(props: {
  charity: CharitySettings;
  activity?: Activity;
}): ReactElement {
  const { charity, activity } = props;
  return (
    <Form
      action={activity ? `/staff/activities/${activity.id}` : '/staff/activities'}
      button={activity ? 'Save changes' : 'Publish'}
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
          hint="Leave empty to close at the start."
        />
      </div>
      <SeatFields currency={charity.currency} />
    </Form>
  );
}
