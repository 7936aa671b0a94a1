import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { addDays, type PlainDate } from '@contract/dates';

import { Input } from '../../backoffice/fields';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Row, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { knownDay, showDay, showHours } from '../../backoffice/times';
import { hasRole, requireRole } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import { VOLUNTEER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { countTurnout, type Door, doorPath, listDoors, type Turnout } from './doors';

const dayFilter = z.object({ day: optional(knownDay) });

async function withTurnout(ctx: Context, day: PlainDate): Promise<(Door & Turnout)[]> {
  const doors = await listDoors(ctx, day);
  return Promise.all(
    doors.map(async (door) => ({ ...door, ...(await countTurnout(ctx.db.read, door)) })),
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
          {door.cannotCome > 0 && <Tag tone="waiting">{`${door.cannotCome} can’t come`}</Tag>}
          {door.cancelled ? (
            <Tag tone="danger">Cancelled</Tag>
          ) : (
            <Tag
              tone={door.here > 0 ? 'good' : 'plain'}
            >{`${door.here} here, ${door.seatsTaken} ${door.kind === 'sessions' ? 'enrolled' : 'booked'}`}</Tag>
          )}
        </Row>
      ))}
    </List>
  );
}

/** For the overview. Tomorrow's shows only where someone has said that she cannot come. */
export async function todaySections(ctx: Context): Promise<ReactElement> {
  const zone = ctx.charity.timeZone;
  const tomorrow = (await withTurnout(ctx, addDays(today(ctx), 1))).filter(
    ({ cannotCome, cancelled }) => cannotCome > 0 && !cancelled,
  );
  return (
    <>
      <Section title="Today">
        <Doors doors={await withTurnout(ctx, today(ctx))} zone={zone} />
      </Section>
      {tomorrow.length > 0 && (
        <Section title="Seats to give away tomorrow">
          <Doors doors={tomorrow} zone={zone} />
        </Section>
      )}
    </>
  );
}

export function todayPage(staff: FastifyInstance, ctx: Context): void {
  staff.get('/today', VOLUNTEER, async (request, reply) => {
    const { filter, form } = readFilter(dayFilter, request);
    const day = filter?.day ?? today(ctx);
    const isToday = day === today(ctx);
    if (!isToday && request.staff) requireRole(request.staff, 'coordinator');
    const date = showDay(day, 'utc');
    return show(
      reply.code(filter ? 200 : 422),
      <Page title={isToday ? 'Today' : date} intro={isToday && date}>
        <section className="doors">
          <Doors doors={await withTurnout(ctx, day)} zone={ctx.charity.timeZone} />
        </section>
        {hasRole(request.staff, 'coordinator') && (
          <FilterForm action="/staff/today" button="Show" form={form}>
            <Input name="day" label="Another day" type="date" required />
          </FilterForm>
        )}
      </Page>,
    );
  });
}
