import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { dateInZone } from '@contract/dates';

import { Confirm, Form } from '../../backoffice/form';
import { Page, PrintButton } from '../../backoffice/page';
import { Tag } from '../../backoffice/parts';
import { ReturnedNotice } from '../../backoffice/returned';
import { showSpan } from '../../backoffice/times';
import { hasRole } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets';
import { searchable } from '../accounts/search-name';
import { type Settlement, settlementOf } from '../cash/payments';
import { isFarAhead } from '../listings/attendance';
import { showFee } from '../listings/form';
import { type Door, doorPath, isToday, listingPage } from './doors';
import type { DoorList, Line, Person } from './lines';
import { tally } from './tally';

/** The field `paid`. */
export const PAID_VALUES: Record<Settlement, string> = { Paid: 'on', Waived: 'waived' };

/** What is possible at this door now. */
interface Phase {
  isOpen: boolean;
  hasStarted: boolean;
}

function phaseOf(ctx: Context, door: Door): Phase {
  return {
    isOpen: !door.cancelled && !isFarAhead(door, ctx.now()),
    hasStarted: !door.cancelled && door.startAt <= ctx.now(),
  };
}

/** While this stays the same, an open page need not be sent again. */
export function versionOf(ctx: Context, door: Door, list: DoorList): string {
  return sha256(JSON.stringify([door, phaseOf(ctx, door), list])).slice(0, 16);
}

function Who({ fullName, memberNo, phoneEnd }: Person): ReactElement {
  return (
    <>
      <strong>{fullName}</strong>
      <small>{memberNo ? `No. ${memberNo}` : phoneEnd && `Phone …${phoneEnd}`}</small>
    </>
  );
}

/** Each button sends the state that it leads to, so sending it twice does no harm. */
function DoorLine({ door, line, phase }: { door: Door; line: Line; phase: Phase }): ReactElement {
  const { id, fullName, memberNo, phoneEnd, state, payment } = line;
  const settlement = settlementOf(payment);
  const under = door.kind === 'activities' ? `/staff/bookings/${id}` : `/staff/sessions/${door.id}`;
  const [isHere, isAbsent] = [state === 'Attended', state === 'NoShow'];
  return (
    <li
      id={`line-${id}`}
      data-find={[line.searchName, memberNo && searchable(memberNo), phoneEnd].join(' ')}
      data-excused={line.cannotCome ? '' : undefined}
    >
      <div className="who">
        <Who {...line} />
        {state === 'CannotCome' && <Tag tone="waiting">Can’t come</Tag>}
        {settlement === 'Paid' && payment && payment.cents !== door.feeCents && (
          <Tag tone="plain">{`Paid ${(payment.cents / 100).toFixed(2)}`}</Tag>
        )}
        {line.walkIn === 1 && <Tag tone="plain">Walk-in</Tag>}
      </div>
      <form method="post" action={`${under}/attendance`}>
        {door.kind === 'sessions' && <input type="hidden" name="enrollmentId" value={id} />}
        <input type="hidden" name="was" value={isHere || isAbsent ? state : 'Booked'} />
        <input type="hidden" name="wasPaid" value={settlement ? PAID_VALUES[settlement] : ''} />
        {phase.isOpen && line.walkIn === 1 && !isHere && !isAbsent && (
          <button
            className="minor"
            formAction={`${under}/take-back`}
            aria-label={`Remove: ${fullName}`}
          >
            Remove
          </button>
        )}
        {(isAbsent || (phase.hasStarted && !line.cannotCome && !line.walkIn)) && (
          <button
            className="minor"
            name="status"
            value={isAbsent ? 'Booked' : 'NoShow'}
            data-mark="NoShow"
            aria-pressed={isAbsent}
            aria-label={`Absent: ${fullName}`}
            disabled={door.cancelled === 1}
          >
            Absent
          </button>
        )}
        {(door.feeCents > 0 || payment) &&
          (['Waived', 'Paid'] as const).map((name) => (
            <button
              key={name}
              className={name === 'Waived' ? 'minor waive' : undefined}
              name="paid"
              value={settlement === name ? '' : PAID_VALUES[name]}
              data-on={PAID_VALUES[name]}
              formAction={`${under}/paid`}
              aria-pressed={settlement === name}
              aria-label={`${name}: ${fullName}`}
              disabled={door.cancelled === 1}
            >
              {name}
            </button>
          ))}
        <button
          name="status"
          value={isHere ? 'Booked' : 'Attended'}
          data-mark="Attended"
          aria-pressed={isHere}
          aria-label={`Here: ${fullName}`}
          disabled={door.cancelled === 1 || !(phase.isOpen || isHere)}
        >
          Here
        </button>
      </form>
    </li>
  );
}

function Waiting({
  door,
  list,
  phase,
}: {
  door: Door;
  list: DoorList;
  phase: Phase;
}): ReactElement | null {
  if (list.waiting.length === 0) return null;
  return (
    <>
      <h2>{`Waiting for a seat (${list.waitingCount})`}</h2>
      <ol className="rows waiting-list">
        {list.waiting.map((person, index) => (
          <li key={person.profileId} className="compact">
            <div>
              {`${index + 1}. `}
              <Who {...person} />
            </div>
            {phase.isOpen && (
              <Form
                action={`${listingPage(door)}/bookings?person=${person.profileId}`}
                button="Let her in"
                tone="outline"
              >
                <input type="hidden" name="profileId" value={person.profileId} />
                <input type="hidden" name="doorId" value={door.id} />
              </Form>
            )}
          </li>
        ))}
      </ol>
    </>
  );
}

export function DoorPage(props: {
  ctx: Context;
  door: Door;
  list: DoorList;
  request: FastifyRequest;
}): ReactElement {
  const {
    ctx,
    door,
    list,
    list: { lines, erased },
    request: { staff, returned },
  } = props;
  const { timeZone: zone } = ctx.charity;
  const phase = phaseOf(ctx, door);
  const restAction = `/staff/${door.kind}/${door.id}/rest-absent`;
  const facts = [
    showSpan(door, zone),
    door.venue,
    door.feeCents > 0 && showFee(door.feeCents / 100, ctx.charity),
    door.membersOnly && 'Members only',
  ];
  const marks = lines.map(({ state, payment }) => ({ state, hasPaid: payment?.waived === 0 }));
  const over = door.seatsTaken - door.capacity;
  return (
    <Page
      title={door.title}
      intro={facts.filter(Boolean).join(' · ')}
      back={
        isToday(ctx, door)
          ? { label: 'Today', href: '/staff/today' }
          : { label: 'That day', href: `/staff/today?day=${dateInZone(door.startAt, zone)}` }
      }
      ownScript="/door.js"
    >
      {returned && returned.action !== restAction && <ReturnedNotice returned={returned} />}
      <div
        className="door"
        data-version={versionOf(ctx, door, list)}
        data-path={doorPath(door)}
        data-unlisted={JSON.stringify(erased)}
      >
        <div className="door-bar">
          <input
            type="search"
            aria-label="Find on this list"
            placeholder="Name or no."
            autoComplete="off"
            hidden
          />
          {!door.cancelled && (
            <a
              className="button outline"
              href={`${listingPage(door)}/add?door=${door.id}`}
              data-walk-in
            >
              {phase.isOpen ? 'Walk-in' : 'Add'}
            </a>
          )}
          <p className="tally" aria-live="polite">
            {tally(marks, erased)}
          </p>
          <p className="seats" data-part="seats" data-state={`${over} ${list.waitingCount}`}>
            {over > 0 && <Tag tone="danger">{`${over} over capacity`}</Tag>}{' '}
            {list.waitingCount > 0 && <a href="#waiting">{`${list.waitingCount} waiting`}</a>}
          </p>
          <p className="notice danger trouble" role="status" hidden />
        </div>
        <div data-part="state" data-state={`${door.cancelled} ${phase.isOpen}`}>
          {door.cancelled === 1 && <p className="notice danger">This is cancelled.</p>}
          {!door.cancelled && !phase.isOpen && (
            <p className="notice">People can be marked from a day before the start.</p>
          )}
        </div>
        <ul className="lines">
          {lines.map((line) => (
            <DoorLine key={line.id} door={door} line={line} phase={phase} />
          ))}
        </ul>
        <p className="quiet nobody" hidden={lines.length > 0}>
          Nobody here. Someone who is not on the list is a walk-in.
        </p>
        <div
          id="waiting"
          data-part="waiting"
          data-state={`${phase.isOpen} ${list.waitingCount} ${list.waiting.map(({ profileId }) => profileId).join()}`}
        >
          <Waiting door={door} list={list} phase={phase} />
        </div>
        <div data-part="rest" data-state={String(phase.hasStarted)}>
          {phase.hasStarted && (
            <Confirm
              summary="Mark the rest absent"
              action={restAction}
              button="Yes, mark them absent"
              tone="outline"
            >
              <p>
                This marks everyone who is unmarked, and has not said that she can’t come. Someone
                who comes late can still be marked Here.
              </p>
            </Confirm>
          )}
        </div>
        <p className="buttons">
          <PrintButton />
          {hasRole(staff, 'coordinator') && (
            <a href={listingPage(door)}>
              {door.kind === 'activities' ? 'The activity’s page' : 'The course’s page'}
            </a>
          )}
        </p>
      </div>
    </Page>
  );
}
