import type { ReactElement } from 'react';
import { z } from 'zod';

import { oneOf, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';
import { REASONS } from '@contract/notices';

import type { Outcome, StaffAction } from '../../backoffice/action';
import { Checkbox, Select, TextArea } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import type { FormValues } from '../../backoffice/form-state';
import { countOf } from '../../backoffice/parts';
import { parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import { tellTogether } from '../notices/tell';
import type { Reason } from './news';

const MAX_REASON = 500;

const REASON_NAMES: Record<'' | (typeof REASONS)[number], string> = {
  '': 'None of these',
  Weather: 'Weather',
  TooFew: 'Too few people',
  TrainerAway: 'Trainer away',
  Holiday: 'Holiday',
};

const reasonForm = z.object({
  reason: optional(oneOf(REASONS)),
  reasonText: text({ min: 0, max: MAX_REASON }).optional(),
});

export function readReason(values: FormValues): Reason {
  const { reason, reasonText } = parseInput(reasonForm, values);
  return { reason, text: reasonText || undefined };
}

export function headcount(count: number): string {
  return countOf(count, 'person', 'people');
}

/** For an action that may tell people. The next page says how many, after what `run` gives, if anything. */
export function telling(
  outcome: Outcome,
  run: (...given: Parameters<StaffAction['run']>) => Promise<string | void>,
): Pick<StaffAction, 'outcome' | 'run'> {
  return {
    outcome,
    async run(trx, posted) {
      let { says } = outcome;
      const count = await tellTogether(
        trx,
        async () => void (says = (await run(trx, posted)) || says),
      );
      return { says: count > 0 ? `${says} The app is telling ${headcount(count)}.` : says };
    },
  };
}

/** How many will be told, or all who have booked where another field gives their number. */
type ToTell = number | 'booked';

function WillBeTold({ toTell }: { toTell: ToTell }): ReactElement {
  return (
    <strong>
      {toTell === 'booked' ? 'those who have booked or are waiting' : headcount(toTell)} will be
      told
    </strong>
  );
}

export function ReasonFields({ toTell }: { toTell: ToTell }): ReactElement {
  return (
    <>
      <p>
        This cannot be undone
        {toTell !== 0 && (
          <>
            , and <WillBeTold toTell={toTell} />
          </>
        )}
        .
      </p>
      <Select
        name="reason"
        label="Reason"
        options={REASON_NAMES}
        hint="She reads these in her own language."
      />
      <TextArea
        name="reasonText"
        label="In your own words"
        rows={2}
        hint={`Optional, and not translated. Up to ${MAX_REASON} characters.`}
      />
    </>
  );
}

/** Ends an edit form. */
export function WhoWillBeTold({ toTell }: { toTell: ToTell }): ReactElement | null {
  if (toTell === 0) return null;
  return (
    <div className="notice waiting">
      <p>
        If you change a time, a venue or the fee, <WillBeTold toTell={toTell} />. Other edits tell
        nobody.
      </p>
      <Checkbox
        name="sameVenue"
        label="The place is the same. I am only mending how its name is written."
      />
    </div>
  );
}

export function isSpellingOnly(values: FormValues): boolean {
  return values.sameVenue === 'on';
}

export function MessageField(): ReactElement {
  return (
    <TextArea
      name="body"
      label="Message to everyone with a seat"
      rows={3}
      hint={`Not translated, and it may show on her lock screen. Up to ${LENGTHS.body.max} characters.`}
      required
    />
  );
}

export function MessageForm({ page, count }: { page: string; count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Form action={`${page}/message`} button={`Send to ${headcount(count)}`}>
      <MessageField />
    </Form>
  );
}
