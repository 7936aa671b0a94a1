import { type ReactElement, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { typeStyle } from '../basics/text';
import { CurrentForm } from './form-status';

export interface InputProps extends TextInputProps {
  problem?: string;
  ref?: Ref<TextInput>;
}

export function Input({ problem, style, ...props }: InputProps): ReactElement {
  const { isSending } = use(CurrentForm);
  return (
    <TextInput
      {...props}
      readOnly={isSending}
      aria-invalid={Boolean(problem)}
      // A phone's screen reader ignores aria-invalid.
      accessibilityHint={problem}
      style={[
        typeStyle('body', props.value ?? ''),
        styles.input,
        props.multiline && styles.multiline,
        Boolean(problem) && styles.invalid,
        isSending && styles.locked,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.button,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.line,
    borderColor: COLORS.fieldLine,
    backgroundColor: COLORS.card,
    color: COLORS.text,
    outlineColor: COLORS.accent,
  },
  multiline: { textAlignVertical: 'top' },
  locked: { backgroundColor: COLORS.disabled },
  invalid: { borderWidth: SIZE.strongLine, borderColor: COLORS.danger },
});
