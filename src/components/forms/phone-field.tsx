import { type ReactElement, use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SHORTEST_NATIONAL_NUMBER } from '@/constants/app';
import { useT } from '@/i18n/translate';
import { withoutPhoneSeparators } from '@contract/fields';

import { CurrentCharity } from '../frames/current-charity';
import { Field } from './field';
import { type Bound, useBoundField } from './use-bound-field';

/** Drops the offered code once she turns out to be typing a whole number, or one with a trunk 0. */
function withoutStrayCode(typed: string, code: string): string {
  if (!typed.startsWith(`${code} `)) return typed;
  const rest = typed.slice(code.length).trimStart();
  if (/^([+0]|$)/.test(rest)) return rest;
  const whole = `+${withoutPhoneSeparators(rest)}`;
  // An Indian mobile number has ten digits of its own, and may start with 91.
  const isDoubled =
    code !== '+91' &&
    whole.startsWith(code) &&
    whole.length >= code.length + SHORTEST_NATIONAL_NUMBER;
  return isDoubled ? `+${rest}` : typed;
}

/** Starts with the charity's calling code, until she erases it. */
export function PhoneField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const t = useT();
  const code = use(CurrentCharity)?.callingCode;
  const { value, onChange } = useBoundField(props);
  const [isErased, setErased] = useState(false);
  if (!code) return <Field {...props} kind="phone" hint={t('phoneHint')} />;
  const onChangeText = (typed: string): void => {
    setErased(typed === '');
    onChange(withoutStrayCode(typed, code));
  };
  const typing = { value: value || (isErased ? '' : `${code} `), onChangeText };
  return <Field {...props} kind="phone" hint={t('otherCountryHint', { code })} typing={typing} />;
}
