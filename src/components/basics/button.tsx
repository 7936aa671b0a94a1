import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Icon } from '@/constants/icons';
import { BUTTON_COLORS, COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';

import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;
  icon?: Icon;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'main',
  icon,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const { ink, fill, line } = BUTTON_COLORS[disabled ? 'disabled' : look];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: line },
        look === 'link' && styles.link,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Glyph icon={icon} color={ink} />
      )}
      {/* A link has no box to centre in, so words that wrap stay beside its icon. */}
      <Text type="strong" color={ink} centered={look !== 'link' || !icon}>
        {label}
      </Text>
    </Touchable>
  );
}

/** For an action that needs the server: offline it is disabled, and says why. */
export function WriteButton(props: ButtonProps): ReactElement {
  const t = useT();
  const isOnline = useOnline();
  return (
    <Column gap="xs">
      <Button {...props} disabled={props.disabled || !isOnline} />
      {!isOnline && (
        <Text type="label" color={COLORS.quiet} centered>
          {t('needsConnection')}
        </Text>
      )}
    </Column>
  );
}

/** Buttons that share a row, or each take a whole one when their words are long. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="xs">
      {Children.map(children, (button) => (
        <View style={styles.shared}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.line,
  },
  link: { minHeight: SIZE.touch, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  shared: { flexGrow: 1, maxWidth: '100%' },
});
