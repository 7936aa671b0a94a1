import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useT } from '@/i18n/translate';

import { Choices, type ChoicesProps } from './choices';
import { FieldFrame } from './field-frame';
import { type Bound, useBoundField } from './use-bound-field';

export function ChoiceField<Values extends FieldValues, Output, Value extends string>(
  props: Bound<Values, Output> &
    Pick<ChoicesProps<Value>, 'options' | 'labelOf' | 'pictureOf'> & {
      onChosen?(value: Value): void;
    },
): ReactElement {
  const { label, options, labelOf, pictureOf } = props;
  const t = useT();
  const { ref, value, onChange, problem } = useBoundField(props);
  return (
    <FieldFrame label={label} problem={problem && t('chooseOne')}>
      <Choices<Value>
        {...{ label, options, labelOf, pictureOf }}
        firstRef={ref}
        value={value}
        onChange={(chosen) => {
          onChange(chosen);
          props.onChosen?.(chosen);
        }}
      />
    </FieldFrame>
  );
}
