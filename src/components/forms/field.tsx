import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FIELD_KINDS } from '@/constants/fields';
import { Eye } from '@/constants/icons';
import { EyeOff } from '@/constants/rare-icons';
import { SIZE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { type Bound, useBoundField } from './use-bound-field';

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  kind?: keyof typeof FIELD_KINDS;
  hint?: string;
  onSubmit?(): void;
}

export function Field<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { label, kind = 'text', hint, onSubmit } = props;
  const t = useT();
  const { ref, value, onChange, onBlur, problem } = useBoundField(props);
  const [isShown, setShown] = useState(false);
  const [hasFocus, setFocus] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const { style, ...keyboard }: InputProps = FIELD_KINDS[kind];
  return (
    <FieldFrame
      label={label}
      hint={hint}
      problem={problem}
      isBeingTyped={hasFocus && keyboard.multiline}
    >
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Input
          {...keyboard}
          ref={ref}
          aria-label={label}
          value={value}
          problem={problem}
          secureTextEntry={isSecret && !isShown}
          onChangeText={onChange}
          onFocus={() => setFocus(true)}
          onBlur={() => {
            setFocus(false);
            onBlur();
          }}
          onSubmitEditing={onSubmit}
          style={[{ flexGrow: 1, flexBasis: SIZE.textColumn }, style]}
        />
        {isSecret && (
          <Button
            look="link"
            icon={isShown ? EyeOff : Eye}
            label={t(isShown ? 'hide' : 'show')}
            onPress={() => setShown(!isShown)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
