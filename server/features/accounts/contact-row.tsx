import type { ReactElement, ReactNode } from 'react';

import { LANGUAGE_NAMES, Phone, Row } from '../../backoffice/parts';
import type { Contact } from './contact';

interface ContactRowProps {
  id?: string;
  target?: '_blank';
  contact: Contact;
  note?: string;
  /** Under her phone and language. */
  below?: ReactNode;
  children?: ReactNode;
}

export function ContactRow({
  id,
  target,
  contact,
  note,
  below,
  children,
}: ContactRowProps): ReactElement {
  const detail = (
    <>
      <Phone number={contact.phone} />
      {` · ${LANGUAGE_NAMES[contact.language]}${note ? ` · ${note}` : ''}`}
      {below}
    </>
  );
  return (
    <Row
      id={id}
      target={target}
      href={`/staff/people/${contact.profileId}`}
      title={contact.fullName}
      detail={detail}
    >
      {children}
    </Row>
  );
}
