import { DateTime } from 'luxon';

import { PROBLEMS } from '@contract/problems';
import { TICKET_CATEGORIES } from '@contract/support';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/group-by';
import type { Turnout } from '../activities/turnout';
import { listSubtotals, type Subtotal, sumOf } from '../cash/sheet';
import { OUTCOMES } from '../support/case-details';
import { PROBLEM_FACTS } from '../support/problems';
import { countMembers } from './members';
import type { Period } from './period';
import { countServed } from './served';
import { countTickets, median, type TicketTotals } from './tickets';
import { type ActivityTurnout, countActivities, countCourses } from './turnout';

// The page and the CSV are both made from this, so they cannot differ.

export type Value = number | string;

export interface Figure {
  name: string;
  definition: string;
  value: Value;
}

/** Its section's first figures, for each of some groups. */
export interface Breakdown {
  by: string;
  rows: [group: string, ...values: Value[]][];
  /** Too long to show until it is asked for. */
  isDetail?: boolean;
}

export interface ReportSection {
  title: string;
  figures: Figure[];
  breakdowns: Breakdown[];
}

/** A smaller count of tickets could point at one person. */
const FEWEST_SHOWN = 5;

function figure(name: string, value: Value, definition: string): Figure {
  return { name, value, definition };
}

function totalsOf(activities: ActivityTurnout[]): number[] {
  const sum = (name: keyof Turnout): number =>
    activities.reduce((total, each) => total + each[name], 0);
  return [sum('booked'), sum('here'), sum('absent')];
}

function activitySection(activities: ActivityTurnout[]): ReportSection {
  const [bookings = 0, attendances = 0, noShows = 0] = totalsOf(activities);
  const monthName = (month: string): string =>
    DateTime.fromISO(month, { locale: 'en-US' }).toFormat('LLL yyyy');
  const rowsBy = (
    keyOf: (each: ActivityTurnout) => string,
    nameOf: (each: ActivityTurnout) => string,
  ): Breakdown['rows'] =>
    [...groupBy(activities, keyOf)]
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([, group]) => [nameOf(group[0] as ActivityTurnout), ...totalsOf(group)]);
  return {
    title: 'Activities',
    figures: [
      figure(
        'Bookings',
        bookings,
        'For activities that start in the range, walk-ins too. Nothing cancelled counts.',
      ),
      figure('Attendances', attendances, 'Bookings marked as here.'),
      figure(
        'No-shows',
        noShows,
        'Bookings marked absent. Unmarked is not absent, and nor is “I can’t come”.',
      ),
      figure(
        'Never got a seat',
        activities.reduce((total, { waiting }) => total + waiting, 0),
        'Places still on the waitlists of those activities, once booking has closed.',
      ),
    ],
    breakdowns: [
      {
        by: 'Category',
        rows: rowsBy(
          ({ category }) => category,
          ({ category }) => category,
        ),
      },
      {
        by: 'Month',
        rows: rowsBy(
          ({ month }) => month,
          ({ month }) => monthName(month),
        ),
      },
      {
        by: 'Month and category',
        isDetail: true,
        rows: rowsBy(
          ({ month, category }) => `${month} ${category}`,
          ({ month, category }) => `${monthName(month)}, ${category}`,
        ),
      },
    ],
  };
}

const FEE_NAMES: Record<Subtotal['kind'], string> = {
  Activity: 'Activities',
  Course: 'Courses',
  Membership: 'Membership',
};

function cashSection(subtotals: Subtotal[], currency: string): ReportSection {
  const { cents, paid, waived } = sumOf(subtotals);
  const rowsBy = (nameOf: (each: Subtotal) => string): Breakdown['rows'] =>
    [...groupBy(subtotals, nameOf)]
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([name, group]) => [name, sumOf(group).cents / 100]);
  return {
    title: 'Cash',
    figures: [
      figure(
        `Cash taken (${currency})`,
        cents / 100,
        'Recorded in the range, less what was given back in it.',
      ),
      figure('Fees paid', paid, 'The payments that make up that cash.'),
      figure('Fees waived', waived, 'Recorded as waived in the range.'),
    ],
    breakdowns: [
      { by: 'Fee', rows: rowsBy(({ kind }) => FEE_NAMES[kind]) },
      { by: 'Collector', rows: rowsBy(({ collector }) => collector) },
    ],
  };
}

function ticketSection(totals: TicketTotals, currency: string): ReportSection {
  const { total, byCategory, byOutcome, byProblem, minutesToReply: waits } = totals;
  const discreet = (count = 0): Value => (count < FEWEST_SHOWN ? `under ${FEWEST_SHOWN}` : count);
  return {
    title: 'Tickets',
    figures: [
      figure('Tickets', discreet(total), 'Opened in the range, by her or by staff.'),
      figure(
        'Median minutes to a first reply',
        waits.length < FEWEST_SHOWN ? `under ${FEWEST_SHOWN} replies` : median(waits),
        'Of those that she sent and staff have answered, nights included.',
      ),
      figure(
        'People helped',
        discreet(totals.peopleHelped),
        'With one of these tickets that staff opened, answered or gave an outcome, each person once.',
      ),
      figure(
        `Money claimed (${currency})`,
        totals.claimedCents / 100,
        'As staff have recorded it on these tickets.',
      ),
      figure(
        `Money recovered (${currency})`,
        totals.recoveredCents / 100,
        'As staff have recorded it on these tickets, whenever it was paid.',
      ),
    ],
    breakdowns: [
      {
        by: 'Category',
        rows: TICKET_CATEGORIES.map((category) => [category, discreet(byCategory.get(category))]),
      },
      {
        by: 'Problem',
        rows: [...PROBLEMS, null].map((problem) => [
          problem ? PROBLEM_FACTS[problem].name : 'None recorded',
          discreet(byProblem.get(problem)),
        ]),
      },
      {
        by: 'Outcome',
        rows: [...OUTCOMES, null].map((outcome) => [
          outcome ?? 'None recorded',
          discreet(byOutcome.get(outcome)),
        ]),
      },
    ],
  };
}

export async function makeReport(
  ctx: Context,
  period: Period,
  { withTickets }: { withTickets: boolean },
): Promise<ReportSection[]> {
  const served = await countServed(ctx.db.read, period);
  const members = await countMembers(ctx, period);
  const activities = await countActivities(ctx, period);
  const courses = await countCourses(ctx, period);
  return [
    {
      title: 'Members',
      figures: [
        figure('Active', members.active, 'A member on at least one day of the range.'),
        figure('New', members.new, 'Her first term starts in the range.'),
        figure('Renewed', members.renewed, 'A later term of hers starts in the range.'),
        figure(
          'Lapsed',
          members.lapsed,
          'Her first day as a non-member is in the range, and she is not back by its end.',
        ),
      ],
      breakdowns: [],
    },
    {
      title: 'People served',
      figures: [
        figure(
          'People served',
          served.reduce((sum, [, count]) => sum + count, 0),
          'Marked as here at an activity or a session, each person once. Erased people are left out.',
        ),
      ],
      breakdowns: [{ by: 'Nationality', rows: served }],
    },
    activitySection(activities),
    {
      title: 'Courses',
      figures: [
        figure(
          'Courses completed',
          courses.completed,
          'Completions that staff confirmed, of courses that end in the range.',
        ),
        figure(
          'Session attendances',
          courses.attendances,
          'Marked as here at sessions that start in the range.',
        ),
        figure('Session absences', courses.absences, 'Marked absent at those sessions.'),
      ],
      breakdowns: [],
    },
    cashSection(await listSubtotals(ctx.db.read, period), ctx.charity.currency),
    ...(withTickets
      ? [ticketSection(await countTickets(ctx.db.read, period), ctx.charity.currency)]
      : []),
  ];
}
