import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Check, type Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Card } from './card';
import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  icon: Icon;
  label: string;
  isOn: boolean;
  disabled?: boolean;
  note: string;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which is easier to hit than the phone's own small one. */
export function SwitchRow({ icon, label, isOn, disabled, note, onChange }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.row}
      >
        <Glyph icon={icon} />
        <Text type="strong" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb}>{isOn && <Glyph icon={Check} size={SIZE.iconSmall} />}</View>
        </View>
      </Touchable>
      <Text type="small" color={COLORS.quiet}>
        {note}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.md, paddingTop: SPACE.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flexGrow: 1 },
  track: {
    width: SIZE.switchWidth,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.fieldLine,
  },
  on: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.icon,
    height: SIZE.icon,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.card,
  },
});
