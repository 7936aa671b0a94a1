import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { PlainDate } from '@contract/dates';

import { Input } from '../../backoffice/fields';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { showMoney } from '../../backoffice/money';
import { Page } from '../../backoffice/page';
import { List, Row, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { knownDay, showDay, showHours } from '../../backoffice/times';
import { hasRole, requireRole } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import { VOLUNTEER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import type { Turnout } from '../activities/turnout';
import { takenOn } from '../cash/sheet';
import { type Door, doorPath, listDoors } from './doors';
import { countAtDoor } from './lines';

const dayFilter = z.object({ day: optional(knownDay) });

async function withTurnout(ctx: Context, day: PlainDate): Promise<(Door & Turnout)[]> {
  const doors = await listDoors(ctx, ctx.db.read, day);
  return Promise.all(
    doors.map(async (door) => ({ ...door, ...(await countAtDoor(ctx.db.read, door)) })),
  );
}

function Doors({ doors, zone }: { doors: (Door & Turnout)[]; zone: string }): ReactElement {
  return (
    <List empty="Nothing is on.">
      {doors.map((door) => (
        <Row
          key={door.id}
          href={doorPath(door)}
          title={door.title}
          detail={`${showHours(door, zone)} · ${door.venue}`}
        >
          {!door.cancelled && door.seatsTaken > door.capacity && (
            <Tag tone="danger">{`${door.seatsTaken - door.capacity} over capacity`}</Tag>
          )}
          {!door.cancelled && door.waiting > 0 && (
            <Tag tone="waiting">{`${door.waiting} waiting`}</Tag>
          )}
          {!door.cancelled && door.kind === 'activities' && door.booked > door.seatsTaken && (
            <Tag tone="plain">{`${door.booked - door.seatsTaken} can’t come`}</Tag>
          )}
          {door.cancelled ? (
            <Tag tone="danger">Cancelled</Tag>
          ) : (
            <Tag
              tone={door.here > 0 ? 'good' : 'plain'}
            >{`${door.here} here, ${door.booked} ${door.kind === 'sessions' ? 'enrolled' : 'booked'}`}</Tag>
          )}
        </Row>
      ))}
    </List>
  );
}

/** For the overview. */
export async function todaySection(ctx: Context): Promise<ReactElement> {
  return (
    <Section title="Today">
      <Doors doors={await withTurnout(ctx, today(ctx))} zone={ctx.charity.timeZone} />
    </Section>
  );
}

export function todayPage(staff: FastifyInstance, ctx: Context): void {
  staff.get('/today', VOLUNTEER, async (request, reply) => {
    const { filter, form } = readFilter(dayFilter, request);
    const day = filter?.day ?? today(ctx);
    const isToday = day === today(ctx);
    if (!isToday && request.staff) requireRole(request.staff, 'coordinator');
    const date = showDay(day, 'utc');
    const mine = await takenOn(ctx, day, request.staff?.id ?? '');
    const actions = hasRole(request.staff, 'coordinator') && (
      <>
        <a className="button outline" href={`/staff/cash?day=${day}`}>
          Cash sheet
        </a>
        <a className="button outline" href={`/staff/days/${day}`}>
          Close or message
        </a>
      </>
    );
    return show(
      reply.code(filter ? 200 : 422),
      <Page title={isToday ? 'Today' : date} intro={isToday && date} actions={actions}>
        <section className="doors">
          <Doors doors={await withTurnout(ctx, day)} zone={ctx.charity.timeZone} />
        </section>
        {isToday && mine !== 0 && (
          <p>
            Cash that you have taken today: <strong>{showMoney(mine, ctx.charity.currency)}</strong>
          </p>
        )}
        {hasRole(request.staff, 'coordinator') && (
          <FilterForm action="/staff/today" button="Show" form={form}>
            <Input name="day" label="Another day" type="date" required />
          </FilterForm>
        )}
      </Page>,
    );
  });
}
