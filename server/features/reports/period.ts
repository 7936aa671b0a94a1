import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { addDays, addYears, type Instant, type PlainDate } from '@contract/dates';

import type { FormState } from '../../backoffice/form-state';
import { readFilter } from '../../backoffice/lists';
import { knownDay, spanOfDays } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { optional } from '../../platform/optional-field';

const MOST_YEARS = 10;

/** Days on the charity's clocks, both ends included, and the same as moments, the end left out. */
export interface Period {
  from: PlainDate;
  to: PlainDate;
  startAt: Instant;
  endAt: Instant;
}

export function readPeriod(
  ctx: Context,
  request: FastifyRequest,
): { period?: Period; form: FormState } {
  const schema = z
    .object({ from: optional(knownDay), to: optional(knownDay) })
    .transform(({ from, to = today(ctx) }) => ({ from: from ?? addDays(addYears(to, -1), 1), to }))
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'This is before the first day.' })
    .refine(({ from, to }) => to < addYears(from, MOST_YEARS), {
      path: ['from'],
      error: `A report covers ${MOST_YEARS} years at most. Check the year.`,
    });
  const { filter, form } = readFilter(schema, request);
  const period = filter && {
    ...filter,
    ...spanOfDays(filter.from, filter.to, ctx.charity.timeZone),
  };
  return { period, form: { ...form, values: { ...form.values, ...filter } } };
}
