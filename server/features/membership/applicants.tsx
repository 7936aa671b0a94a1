import type { ReactElement } from 'react';

import { List, Tag } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import { ContactRow } from '../accounts/contact-row';
import type { Applicant } from './service';

export function Applicants(props: { applicants: Applicant[]; zone: string }): ReactElement {
  return (
    <List empty="No application is waiting.">
      {props.applicants.map((applicant) => (
        <ContactRow
          key={applicant.profileId}
          contact={applicant}
          note={`Applied ${showTime(applicant.appliedAt, props.zone)}`}
        >
          <Tag tone="waiting">{applicant.expiresAt ? 'Renewal' : 'New application'}</Tag>
        </ContactRow>
      ))}
    </List>
  );
}
