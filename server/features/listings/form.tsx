import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Instant } from '@contract/dates';
import { anyText, plainCharacters, text } from '@contract/fields';

import { Checkbox, Input, TextArea } from '../../backoffice/form-parts';
import type { FormValues } from '../../backoffice/form-state';
import { toInputValue } from '../../backoffice/times';
import type { Flag } from '../../platform/db/tables';
import type { CharitySettings } from '../../platform/settings';

// The form fields that activities and courses share.

const MAX_DESCRIPTION = 4000;
const MAX_LINE = 200;

export const line = text({ min: 1, max: MAX_LINE });
export const LINE_HINT = `Up to ${MAX_LINE} characters.`;
export const ENDS_TOO_EARLY = 'The end must be after the start.';
export const CLOSES_TOO_LATE = 'This cannot be later than the start.';

export const listingFields = {
  title: line,
  description: text({ min: 0, max: MAX_DESCRIPTION }).default(''),
  capacity: anyText
    .overwrite(plainCharacters)
    .regex(/^0*[1-9]\d{0,6}$/, 'Give a whole number of seats, from 1 to 9999999.')
    .transform(Number),
  fee: anyText
    .overwrite(plainCharacters)
    .regex(/^(\d{1,9}|\d{0,9}\.\d{1,2})?$/, 'Give only the amount, with a dot for cents: 12.50.')
    .default('')
    .transform((amount) => Math.round(Number(amount) * 100)),
  membersOnly: z
    .enum(['on', ''], 'Tick the box or leave it empty.')
    .optional()
    .transform((ticked): Flag => (ticked ? 1 : 0)),
};

interface Listing {
  title: string;
  description: string;
  capacity: number;
  fee: number;
  membersOnly: boolean;
}

export function listingValues(listing: Listing): FormValues {
  return {
    title: listing.title,
    description: listing.description,
    capacity: String(listing.capacity),
    fee: listing.fee.toFixed(2),
    membersOnly: listing.membersOnly ? 'on' : undefined,
  };
}

/** Blank while it is the start, so that it goes on following the start when that is moved. */
export function closingValue(closesAt: Instant, startAt: Instant, zone: string): string {
  return closesAt === startAt ? '' : toInputValue(closesAt, zone);
}

export function showFee(fee: number, { currency }: CharitySettings): string {
  return fee === 0 ? 'Free' : `${currency} ${fee.toFixed(2)}`;
}

export function TitleFields(): ReactElement {
  return (
    <>
      <Input name="title" label="Title" hint={`Short, easy words. ${LINE_HINT}`} required />
      <TextArea
        name="description"
        label="Description"
        rows={4}
        hint={`Up to ${MAX_DESCRIPTION} characters.`}
      />
    </>
  );
}

export function SeatFields({ currency }: { currency: string }): ReactElement {
  return (
    <>
      <div className="grid">
        <Input name="capacity" label="Capacity" inputMode="numeric" required />
        <Input
          name="fee"
          label={`Fee (${currency})`}
          inputMode="decimal"
          hint="Paid at the venue. Leave empty if it is free."
        />
      </div>
      <Checkbox name="membersOnly" label="Members only" />
    </>
  );
}
