import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, type Tone, TONES } from '@/constants/theme';

import { Glyph } from './glyph';
import { Row } from './layout';
import { Text } from './text';

export interface ChipLook {
  icon: Icon;
  tone: Tone;
}

export function Chip({ label, icon, tone }: ChipLook & { label: string }): ReactElement {
  const { ink, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: fill }]}>
      <Glyph icon={icon} color={ink} size={SIZE.iconSmall} />
      <Text type="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
