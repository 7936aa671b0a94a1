import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StatusLook } from '@/constants/statuses';
import { RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';

import { Glyph } from './glyph';
import { Row } from './layout';
import { Text } from './text';

interface Props extends StatusLook {
  label: string;
  /** No taller than a line of text, for a compact row. */
  isSlim?: boolean;
}

export function Chip({ label, icon, tone, isSlim }: Props): ReactElement {
  const { ink, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, isSlim && styles.slim, { backgroundColor: fill }]}>
      <Glyph icon={icon} color={ink} size={SIZE.iconSmall} />
      <Text type={isSlim ? 'tab' : 'label'} color={ink}>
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
  slim: { paddingHorizontal: SPACE.xs, paddingVertical: 0 },
});
