import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { Eye, EyeOff } from '@/constants/icons';
import { SIZE } from '@/constants/theme';
import { fieldText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';

import { Button } from './button';
import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { Row } from './layout';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

// A phone's keyboard must not learn what she writes to staff, and offer it to the next user.
const PRIVATE = { autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  text: { autoCapitalize: 'words', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  code: { ...PRIVATE, autoCapitalize: 'characters' },
  privateLine: PRIVATE,
  privateText: { ...PRIVATE, multiline: true, style: { minHeight: SIZE.textArea } },
  reply: { ...PRIVATE, multiline: true, style: { maxHeight: SIZE.composer } },
  password: { ...EXACT, autoComplete: 'current-password' },
  newPassword: { ...EXACT, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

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
  const { control, name, label, kind = 'text', hint, action, onSubmit } = props;
  const t = useT();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isShown, setShown] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const { style, ...keyboard }: InputProps = KINDS[kind];
  return (
    <FieldFrame label={label} hint={hint} problem={error && fieldText(t, name, error.message)}>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Input
          {...keyboard}
          ref={ref}
          aria-label={label}
          value={value}
          invalid={Boolean(error)}
          secureTextEntry={isSecret && !isShown}
          onChangeText={onChange}
          onBlur={onBlur}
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
