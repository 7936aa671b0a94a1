import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import { useT } from '@/i18n/translate';
import type { EmergencyContact } from '@contract/membership';

import { Field } from './field';
import { homeCodeOf } from './phone-entry';
import { PhoneField } from './phone-field';
import type { Bound } from './use-bound-field';

export function EmergencyFields<Values extends EmergencyContact, Output>({
  control,
  nationality,
}: {
  control: Control<Values, unknown, Output>;
  /** Hers. The contact is most often at home. */
  nationality: string | undefined;
}): ReactElement {
  const t = useT();
  const bind = (name: keyof EmergencyContact): Bound<Values, Output> => ({
    control,
    name: name as Path<Values>,
    label: t(name),
  });
  return (
    <>
      <Field {...bind('emergencyName')} kind="privateLine" />
      <PhoneField {...bind('emergencyPhone')} firstCode={homeCodeOf(nationality)} />
    </>
  );
}
