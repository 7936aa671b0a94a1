import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { BUTTON_COLORS, RADIUS, SIZE } from '@/constants/theme';

import type { ButtonProps } from './button';
import { Glyph } from './glyph';
import { Touchable } from './touchable';

/** Only for what every chat app draws the same way. A screen reader says its label. */
export function IconButton(props: ButtonProps & { icon: Icon }): ReactElement {
  const { label, onPress, look = 'link', icon, disabled, busy } = props;
  const { ink, fill } = BUTTON_COLORS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Glyph icon={icon} color={ink} size={SIZE.iconLarge} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
