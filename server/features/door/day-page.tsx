import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import type { PlainDate } from '@contract/dates';
import { replyInput } from '@contract/support';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { Checkboxes } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { allValues, type FormValues, HIDDEN } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { countOf, List, Row, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import type { Shown } from '../../backoffice/shown';
import { Tabs } from '../../backoffice/tabs';
import { knownDay, showDay, showHours } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { found, noLongerApplies, parseInput } from '../../platform/errors';
import type { ById } from '../../platform/http/route-options';
import { heldCashNotice } from '../cash/held';
import { readCurrentNews } from '../listings/current';
import { hasMarks } from '../listings/marks';
import { MessageField, readReason, ReasonFields, telling } from '../listings/telling-forms';
import { peopleToTell } from '../listings/telling-sections';
import { cancelAll, isStillOn, listDay, listingsEndingWith, messageAll } from './closing';
import { type Door, listingPage } from './doors';

function readDay(typed: string): PlainDate {
  return found(knownDay.safeParse(typed).data);
}

/** So that nothing is cancelled, or left standing, that the page did not show. */
function dayFacts(ctx: Context, doors: Door[]): Shown {
  const lines = doors
    .filter((door) => !door.cancelled)
    .map((door) => `${door.title}, ${showHours(door, ctx.charity.timeZone)}`);
  return { on: { label: 'On that day', text: lines.join('\n') } };
}

/** A post that no page drew, and that names nothing, means all that is still on. */
async function readTicked(
  ctx: Context,
  db: Reader,
  day: string,
  values: FormValues,
): Promise<Door[]> {
  const on = (await listDay(ctx, db, readDay(day))).filter((door) => isStillOn(ctx, door));
  if (on.length === 0) throw noLongerApplies('Nothing is still on that day.');
  if (!(HIDDEN.key in values || 'ticked' in values)) return on;
  const ticked = on.filter(({ id }) => allValues(values, 'ticked').includes(id));
  if (ticked.length === 0) throw noLongerApplies('Tick at least one.');
  return ticked;
}

function Ticks({ doors, zone }: { doors: Door[]; zone: string }): ReactElement {
  const options = Object.fromEntries(
    doors.map((door) => [
      door.id,
      `${showHours(door, zone)} ${door.title} (${door.seatsTaken} of ${countOf(door.capacity, 'seat')})`,
    ]),
  );
  return (
    <Checkboxes
      name="ticked"
      label="Untick any that you leave out"
      options={options}
      layout="list"
    />
  );
}

async function dayPage(
  ctx: Context,
  typed: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const [day, db, zone] = [readDay(typed), ctx.db.read, ctx.charity.timeZone];
  const doors = await listDay(ctx, db, day);
  const on = doors.filter((door) => isStillOn(ctx, door));
  const listingIds = [...new Set(doors.map(({ listingId }) => listingId))];
  const news = await readCurrentNews(db, ctx.now(), listingIds);
  const toTell = await peopleToTell(ctx, news, request);
  const attended: Door[] = [];
  for (const door of on) if (await hasMarks(db, [door.id], ['Attended'])) attended.push(door);
  const cancellable = on.filter((door) => !attended.includes(door));
  const off = doors.filter(({ cancelled }) => cancelled);
  const cash = {
    on: await heldCashNotice(ctx, await listingsEndingWith(db, cancellable), 'these'),
    off: await heldCashNotice(ctx, await listingsEndingWith(db, off), 'what is cancelled'),
  };

  const form = { shown: dayFacts(ctx, doors), initial: { ticked: on.map(({ id }) => id) } };
  const cancel = on.length > 0 && (
    <Section title="Cancel">
      {attended.length > 0 && (
        <p className="notice">
          {`Someone is marked as here at ${attended.map(({ title }) => title).join(', ')}. To cancel there, first undo that on the door list.`}
        </p>
      )}
      {cancellable.length > 0 && (
        <Form
          action={`/staff/days/${day}/cancel`}
          button="Cancel those ticked"
          tone="danger"
          {...form}
        >
          <Ticks doors={cancellable} zone={zone} />
          {cash.on}
          <ReasonFields toTell="booked" />
        </Form>
      )}
    </Section>
  );
  const message = on.length > 0 && (
    <Section title="Send a message">
      <Form action={`/staff/days/${day}/message`} button="Send to those ticked" {...form}>
        <Ticks doors={on} zone={zone} />
        <MessageField />
      </Form>
    </Section>
  );
  const programme = (
    <Section title="On that day">
      <List empty="Nothing starts on this day.">
        {doors.map((door) => (
          <Row
            key={door.id}
            href={listingPage(door)}
            title={door.title}
            detail={`${showHours(door, zone)} · ${door.venue}`}
          >
            {door.cancelled === 1 && <Tag tone="danger">Cancelled</Tag>}
          </Row>
        ))}
      </List>
    </Section>
  );
  return (
    <Page title={showDay(day, 'utc')} back={{ label: 'Activities', href: '/staff/activities' }}>
      {cash.off}
      <Tabs
        tabs={[
          { id: 'cancel', name: 'Cancel', content: cancel },
          { id: 'message', name: 'Message', content: message },
          { id: 'tell', name: 'To tell', count: toTell.untold, content: toTell.section },
          { id: 'programme', name: 'Programme', content: programme },
        ]}
      />
    </Page>
  );
}

export function dayPages(staff: FastifyInstance, ctx: Context): void {
  staff.get<ById>('/days/:id', async (request, reply) =>
    show(reply, await dayPage(ctx, request.params.id, request)),
  );

  const onItsPage = {
    shown: async (db, day) => dayFacts(ctx, await listDay(ctx, db, readDay(day))),
    next: (day) => `/staff/days/${day}#tell`,
    page: (day, request) => dayPage(ctx, day, request),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/days/:id/cancel', {
    ...onItsPage,
    ...telling({ name: 'day.cancel', says: '' }, async (trx, { id, values }) => {
      const doors = await readTicked(ctx, trx, id, values);
      await cancelAll(ctx, trx, doors, readReason(values));
      return doors.length === 1 ? 'One is cancelled.' : `${doors.length} are cancelled.`;
    }),
  });

  staffAction(staff, ctx, '/days/:id/message', {
    ...onItsPage,
    ...telling(
      { name: 'day.message', says: 'Your message is sent.' },
      async (trx, { id, values }) =>
        messageAll(
          ctx,
          trx,
          await readTicked(ctx, trx, id, values),
          parseInput(replyInput, values).body,
        ),
    ),
  });
}
