import type { ReactElement, ReactNode } from 'react';

import type { PlainDate } from '@contract/dates';

import { Tag } from '../../backoffice/parts';
import { showDate } from '../../backoffice/times';
import { ContactRow } from '../accounts/contact-row';
import type { PersonRecord } from './records';

interface Props {
  person: PersonRecord;
  today: PlainDate;
}

export function PersonTags({
  person: { isApplying, expiresAt, usesApp },
  today,
}: Props): ReactElement {
  return (
    <>
      {Boolean(isApplying) && (
        <Tag tone="waiting">{expiresAt ? 'Renewal waiting' : 'Applicant'}</Tag>
      )}{' '}
      {expiresAt &&
        (expiresAt >= today ? (
          <Tag tone="good">{`Member through ${showDate(expiresAt)}`}</Tag>
        ) : (
          <Tag tone="plain">{`Lapsed after ${showDate(expiresAt)}`}</Tag>
        ))}{' '}
      {!usesApp && <Tag tone="plain">No app</Tag>}
    </>
  );
}

export function PersonRow(
  props: Props & { note?: string; target?: '_blank'; children?: ReactNode },
): ReactElement {
  const { person, today, note, children } = props;
  return (
    <ContactRow
      target={props.target}
      contact={{ ...person, profileId: person.id }}
      note={[person.memberNo, person.email, note].filter(Boolean).join(' · ')}
    >
      <PersonTags person={person} today={today} />
      {children}
    </ContactRow>
  );
}
