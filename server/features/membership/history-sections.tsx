import type { ReactElement } from 'react';

import { Input } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import { Section, Tag } from '../../backoffice/parts';
import { showDate, showTime } from '../../backoffice/times';
import { describeDays, describeDecision, whoDecided, whoUndid } from './facts';
import type { PartProps } from './sections';
import { waitingIn } from './state';
import { findUndoing, type Undoing } from './undo';

export function Terms({ file, person, shown, today }: PartProps): ReactElement | null {
  const { terms } = file.state;
  if (terms.length === 0) return null;
  const rows = terms.map((term, index) => {
    const { startsAt, expiresAt, endReason } = term;
    const isLatest = index === terms.length - 1;
    return (
      <li key={index}>
        <div>
          <span className="sentence">
            {describeDays(term)}{' '}
            {expiresAt >= today &&
              ((startsAt ?? '') > today ? (
                <Tag tone="plain">Next</Tag>
              ) : (
                <Tag tone="good">Now</Tag>
              ))}
          </span>
          {endReason && <small className="prose">{`Ended: ${endReason}`}</small>}
        </div>
        <Confirm
          summary="Correct its days"
          // Each form needs an address of its own, to come back to after a mistake.
          action={`${person}/${isLatest ? 'last-day' : `terms/${index + 1}`}`}
          button="Save these days"
          tone="outline"
          shown={shown}
          initial={{ startsAt: startsAt ?? '', expiresAt }}
        >
          <div className="grid">
            <Input name="startsAt" label="First day" type="date" />
            <Input name="expiresAt" label="Last day" type="date" required />
          </div>
        </Confirm>
      </li>
    );
  });
  return (
    <Section title="Her terms">
      <ul className="rows">{rows.reverse()}</ul>
    </Section>
  );
}

/** What Undo would do, in sentences. */
function consequences({ file: { state }, today, zone }: PartProps, { restored }: Undoing): string {
  const lastDay = restored.terms.at(-1)?.expiresAt;
  const [waiting, willWait] = [waitingIn(state), waitingIn(restored)];
  const isSame = waiting?.appliedAt === willWait?.appliedAt;
  return [
    lastDay
      ? `She will ${lastDay < today ? 'have lapsed after' : 'be a member through'} ${showDate(lastDay)}.`
      : 'She will not be a member.',
    restored.memberNo !== state.memberNo &&
      (restored.memberNo ? `Her number will be ${restored.memberNo}.` : 'She will have no number.'),
    waiting &&
      !isSame &&
      `What she sent on ${showTime(waiting.appliedAt, zone)} is taken back too.`,
    willWait && !isSame && 'Her application will wait for a decision again.',
    'What she has booked stays.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function History(props: PartProps): ReactElement | null {
  const { file, person, shown, zone } = props;
  if (file.decisions.length === 0) return null;
  const undoing = findUndoing(file);
  return (
    <Section title="Membership history">
      <ul className="rows">
        {file.decisions.map((decision) => (
          <li key={decision.sequence}>
            <div className="prose">
              {decision.undoneAt ? <s>{describeDecision(decision)}</s> : describeDecision(decision)}
              <small>{whoDecided(decision, zone)}</small>
              {decision.undoneAt && <small>{whoUndid(decision, zone)}</small>}
            </div>
            {undoing?.decision === decision && (
              <Confirm summary="Undo" action={`${person}/undo`} button="Yes, undo it" shown={shown}>
                <p>{consequences(props, undoing)}</p>
              </Confirm>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}
