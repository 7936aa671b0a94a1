import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { typeStyle } from './text';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, style, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      {...props}
      aria-invalid={invalid}
      style={[
        typeStyle('body', props.value ?? ''),
        styles.input,
        props.multiline && styles.multiline,
        invalid && styles.invalid,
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
  },
  multiline: { textAlignVertical: 'top' },
  invalid: { borderWidth: SIZE.strongLine, borderColor: COLORS.danger },
});
