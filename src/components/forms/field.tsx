import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Eye, EyeOff } from '@/constants/icons';
import { SIZE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { type Bound, useBoundField } from './use-bound-field';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

// No autofill and no suggestions. An Android keyboard may still learn her words.
const PRIVATE = { autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  text: { autoCapitalize: 'words', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  code: { ...PRIVATE, autoCapitalize: 'characters' },
  digits: { ...PRIVATE, inputMode: 'numeric' },
  privateLine: PRIVATE,
  privateText: {
    ...PRIVATE,
    multiline: true,
    style: { minHeight: SIZE.textArea, maxHeight: SIZE.textAreaTallest },
  },
  reply: { ...PRIVATE, multiline: true, style: { maxHeight: SIZE.composer } },
  password: { ...EXACT, autoComplete: 'current-password' },
  newPassword: { ...EXACT, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  kind?: keyof typeof KINDS;
  hint?: string;
  /** Stands beside the input. */
  action?: ReactNode;
  onSubmit?(): void;
}

export function Field<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { label, kind = 'text', hint, action, onSubmit } = props;
  const t = useT();
  const { ref, value, onChange, onBlur, problem } = useBoundField(props);
  const [isShown, setShown] = useState(false);
  const [hasFocus, setFocus] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const { style, ...keyboard }: InputProps = KINDS[kind];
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
        {action}
      </Row>
    </FieldFrame>
  );
}
