import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChevronRight, type Icon } from '@/constants/icons';
import { COLORS, SPACE, TONES } from '@/constants/theme';

import { Card } from './card';
import { Glyph } from './glyph';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  icon: Icon;
  label: string;
  endIcon?: Icon;
  isNew?: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function LinkRow({
  icon,
  label,
  endIcon = ChevronRight,
  isNew,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.row, isNew && styles.new]}>
      <Glyph icon={icon} />
      <Row wrap gap="xs" style={styles.body}>
        <Text type="strong">{label}</Text>
        {children}
      </Row>
      <Glyph icon={endIcon} color={COLORS.quiet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  new: { borderColor: TONES.waiting.fill, backgroundColor: TONES.waiting.fill },
  body: { flex: 1, justifyContent: 'space-between' },
});
