import { type ReactElement, type ReactNode, use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Eye, EyeOff } from '@/constants/icons';
import { SIZE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Button } from './button';
import { CurrentCharity } from './current-charity';
import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { Row } from './layout';
import { type Bound, useBoundField } from './use-bound-field';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

// No autofill and no suggestions. An Android keyboard may still learn her words.
const PRIVATE = { autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  text: { autoCapitalize: 'words', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  code: { ...PRIVATE, autoCapitalize: 'characters' },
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
  /** What an empty field starts with. */
  prefix?: string;
  /** Stands beside the input. */
  action?: ReactNode;
  onSubmit?(): void;
}

/** After a country code, a + starts a whole number, and a 0 one that is not this country's to complete. */
function withoutStrayPrefix(typed: string, prefix: string): string {
  const rest = typed.startsWith(prefix) ? typed.slice(prefix.length) : undefined;
  return rest !== undefined && /^\s*([+0]|$)/.test(rest) ? rest.trimStart() : typed;
}

export function Field<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { label, kind = 'text', hint, prefix = '', action, onSubmit } = props;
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
          value={value || prefix}
          problem={problem}
          secureTextEntry={isSecret && !isShown}
          onChangeText={(typed) => onChange(prefix ? withoutStrayPrefix(typed, prefix) : typed)}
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

export function PhoneField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const t = useT();
  const code = use(CurrentCharity)?.callingCode;
  return (
    <Field
      {...props}
      kind="phone"
      prefix={code && `${code} `}
      hint={code ? t('otherCountryHint', { code }) : t('phoneHint')}
    />
  );
}
