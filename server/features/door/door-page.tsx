import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { dateInZone } from '@contract/dates';

import { Confirm } from '../../backoffice/form';
import { Page, PrintButton } from '../../backoffice/page';
import { Tag } from '../../backoffice/parts';
import { ReturnedNotice } from '../../backoffice/returned';
import { showSpan } from '../../backoffice/times';
import { hasRole } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets';
import { searchable } from '../accounts/search-name';
import { isFarAhead } from '../listings/attendance';
import { showFee } from '../listings/form';
import { type Door, doorPath, isToday, type Line, listingPage } from './doors';
import { tally } from './tally';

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
export function versionOf(ctx: Context, door: Door, lines: Line[]): string {
  return sha256(JSON.stringify([door, phaseOf(ctx, door), lines])).slice(0, 16);
}

/** Each button sends the state that it leads to, so sending it twice does no harm. */
function DoorLine({ door, line, phase }: { door: Door; line: Line; phase: Phase }): ReactElement {
  const { id, fullName, memberNo, phoneEnd, attendance, paid } = line;
  const under = door.kind === 'activities' ? `/staff/bookings/${id}` : `/staff/sessions/${door.id}`;
  const [isHere, isAbsent] = [attendance === 'Attended', attendance === 'NoShow'];
  return (
    <li
      id={`line-${id}`}
      data-find={[line.searchName, memberNo && searchable(memberNo), phoneEnd].join(' ')}
      data-paid={paid ? 'on' : ''}
      data-excused={line.cannotCome ? '' : undefined}
    >
      <div className="who">
        <strong>{fullName}</strong>
        <small>{memberNo ? `No. ${memberNo}` : phoneEnd && `Phone …${phoneEnd}`}</small>
        {line.cannotCome === 1 && !isHere && <Tag tone="waiting">Can’t come</Tag>}
        {line.seatGiven === 1 && <Tag tone="plain">Seat given away</Tag>}
        {line.walkIn === 1 && <Tag tone="plain">Walk-in</Tag>}
      </div>
      <form method="post" action={`${under}/attendance`}>
        {door.kind === 'sessions' && <input type="hidden" name="enrollmentId" value={id} />}
        <input type="hidden" name="was" value={attendance ?? 'Booked'} />
        {phase.isOpen && line.walkIn === 1 && !attendance && (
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
        {door.feeCents > 0 && (
          <button
            name="paid"
            value={paid ? '' : 'on'}
            formAction={`${under}/paid`}
            aria-pressed={paid === 1}
            aria-label={`Paid: ${fullName}`}
            disabled={door.cancelled === 1}
          >
            Paid
          </button>
        )}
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

export function DoorPage(props: {
  ctx: Context;
  door: Door;
  lines: Line[];
  request: FastifyRequest;
}): ReactElement {
  const {
    ctx,
    door,
    lines,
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
  const marks = lines.map(({ attendance, cannotCome, paid }) => ({
    attendance,
    isExcused: cannotCome === 1,
    hasPaid: paid === 1,
  }));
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
      <div className="door" data-version={versionOf(ctx, door, lines)} data-path={doorPath(door)}>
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
            {tally(marks)}
          </p>
          <p className="notice danger trouble" role="status" hidden />
        </div>
        <div data-part="state" data-state={`${door.cancelled} ${phase.isOpen}`}>
          {door.cancelled === 1 && <p className="notice danger">This is cancelled.</p>}
          {!door.cancelled && !phase.isOpen && (
            <p className="notice">People can be marked from a day before the start.</p>
          )}
        </div>
        <ul className={`lines${door.feeCents > 0 ? ' with-fee' : ''}`}>
          {lines.map((line) => (
            <DoorLine key={line.id} door={door} line={line} phase={phase} />
          ))}
        </ul>
        <p className="quiet nobody" hidden={lines.length > 0}>
          Nobody here. Someone who is not on the list is a walk-in.
        </p>
        <div data-part="rest" data-state={String(phase.hasStarted)}>
          {phase.hasStarted && (
            <Confirm
              summary="Mark the rest absent"
              action={restAction}
              button="Yes, mark them absent"
              tone="outline"
            >
              <p>
                This marks everyone who is unmarked, and has not said that she can’t come. Their
                seats can then go to walk-ins. Someone who comes late can still be marked Here.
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
