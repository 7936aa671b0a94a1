import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NATIONALITIES } from '@/constants/app';
import { useT } from '@/i18n/translate';

import { Choices } from './choices';
import { type Common, COMMON, commonNationality } from './common-nationality';
import { Field } from './field';
import { FieldFrame } from './field-frame';
import { type Bound, useBoundField } from './use-bound-field';

/** A choice is stored in English, whatever her language. Other takes her own word. */
export function NationalityField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const t = useT();
  const { ref, value, onChange, problem } = useBoundField(props);
  const [wantsOther, setWantsOther] = useState(false);
  const common = commonNationality(value);
  // Once she is typing, the field stays, even if her word is on its way through one of ours.
  const isOther = wantsOther || (value !== '' && !common);
  if (isOther && !wantsOther) setWantsOther(true);
  const choose = (choice: Common | 'nationalityOther'): void => {
    setWantsOther(choice === 'nationalityOther');
    if (choice !== 'nationalityOther') onChange(NATIONALITIES[choice]);
    else if (!isOther) onChange('');
  };
  return (
    <>
      <FieldFrame label={props.label} problem={isOther ? undefined : problem && t('chooseOne')}>
        <Choices
          label={props.label}
          options={[...COMMON, 'nationalityOther']}
          labelOf={t}
          value={isOther ? 'nationalityOther' : common}
          onChange={choose}
          firstRef={isOther ? undefined : ref}
        />
      </FieldFrame>
      {isOther && <Field {...props} label={t('yourNationality')} />}
    </>
  );
}
