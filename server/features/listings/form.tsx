import type { ReactElement } from 'react';
import { z } from 'zod';

import { anyText, plainCharacters } from '@contract/fields';
import { CATEGORY_PICTURES, type CategoryPicture } from '@contract/pictures';

import { Checkbox, Input, Select } from '../../backoffice/fields';
import { FormCheck, type Unchecked } from '../../backoffice/form-check';
import { amount } from '../../backoffice/money';
import { editable, type Shown } from '../../backoffice/shown';
import type { ActivityRow, Flag } from '../../platform/db/tables';
import type { CharitySettings } from '../../platform/settings';
import { CoverField, photoFact, readPhoto } from '../pictures/photo-field';
import { readWords, wordFacts, type Words } from './words';

// The form fields that activities and courses share.

const FIELDS = {
  capacity: anyText
    .overwrite(plainCharacters)
    .regex(/^0*[1-9]\d{0,6}$/, 'Give a whole number of seats, from 1 to 9999999.')
    .transform(Number),
  fee: amount.optional().transform((cents) => cents ?? 0),
  drawing: z.enum(['', ...CATEGORY_PICTURES], 'Choose one of the pictures.'),
  membersOnly: z
    .enum(['on', ''], 'Tick the box or leave it empty.')
    .optional()
    .transform((ticked): Flag => (ticked ? 1 : 0)),
};

const DRAWINGS: Record<'' | CategoryPicture, string> = {
  '': 'The usual one',
  social: 'People together',
  sport: 'A ball',
  dance: 'Music',
  arts: 'A painter’s palette',
  food: 'A cooking pot',
  health: 'A heartbeat',
  outing: 'A palm tree',
  learning: 'A book',
  money: 'Coins',
  rights: 'Scales',
  wellbeing: 'A smile',
  celebration: 'A party',
};

type ListingFields = Pick<
  ActivityRow,
  keyof Words | 'pictureId' | 'drawing' | 'capacity' | 'feeCents' | 'membersOnly'
>;

/** The door may have gone past capacity, and that must not stop other edits. */
export function isTooFew(capacity: number, stored: number, seatsTaken: number): boolean {
  return capacity < Math.min(stored, seatsTaken);
}

export function readListing(
  form: FormCheck,
  stored?: Listing,
  seatsTaken = 0,
): Unchecked<ListingFields> {
  const capacity = form.read('capacity', FIELDS.capacity);
  if (capacity && stored && isTooFew(capacity, stored.capacity, seatsTaken)) {
    form.refuse('capacity', `Capacity cannot be below the seats taken (${seatsTaken}).`);
  }
  return {
    ...readWords(form, stored),
    pictureId: readPhoto(form, stored?.pictureId),
    drawing: form.read('drawing', FIELDS.drawing.default(stored?.drawing ?? '')) || null,
    capacity,
    feeCents: form.read('fee', FIELDS.fee),
    membersOnly: form.read('membersOnly', FIELDS.membersOnly),
  };
}

interface Listing extends Words {
  pictureId?: string;
  drawing?: CategoryPicture;
  capacity: number;
  fee: number;
  membersOnly: boolean;
}

export function listingFacts(listing: Listing, charity: CharitySettings): Shown {
  const { capacity, fee, membersOnly, drawing = '' } = listing;
  return {
    ...wordFacts(listing),
    ...photoFact(listing.pictureId),
    ...editable('drawing', 'Picture', DRAWINGS[drawing], drawing),
    ...editable('capacity', 'Capacity', String(capacity)),
    ...editable('fee', 'Fee', showFee(fee, charity), fee.toFixed(2)),
    membersOnly: {
      label: 'Members only',
      text: membersOnly ? 'Yes' : 'No',
      fields: { membersOnly: membersOnly ? 'on' : undefined },
    },
  };
}

export function showFee(fee: number, { currency }: CharitySettings): string {
  return fee === 0 ? 'Free' : `${currency} ${fee.toFixed(2)}`;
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

export function PictureFields(): ReactElement {
  return (
    <>
      <Select
        name="drawing"
        label="Picture"
        options={DRAWINGS}
        hint="She sees this drawing wherever there is no photo."
      />
      <CoverField />
    </>
  );
}
