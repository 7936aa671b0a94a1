import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { scalable } from '@/device/platform';
import type { Pictured } from '@/types/updates';

import { Card } from './card';
import { Thumbnail } from './cover';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  listing: Pictured;
  title: string;
  /** What she decides by. */
  when: string;
  faded?: boolean;
  onPress(): void;
  /** Small facts, a line each. Those of one line stand side by side if they fit. */
  lines: (string | false | undefined)[][];
  /** Chips and the like, across the card. */
  children?: ReactNode;
}

export function PicturedCard({
  listing,
  title,
  when,
  faded,
  onPress,
  lines,
  children,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row wrap gap="md" style={styles.top}>
        <Thumbnail listing={listing} faded={faded} />
        <Column gap="xxs" style={styles.body}>
          <Text type="strong">{title}</Text>
          <Text type="label" color={faded ? COLORS.quiet : COLORS.accent}>
            {when}
          </Text>
          {lines.map((line, index) => (
            <Row key={index} wrap style={styles.line}>
              {line.map((fact) =>
                fact ? (
                  <Text key={fact} type="small" color={COLORS.quiet}>
                    {fact}
                  </Text>
                ) : null,
              )}
            </Row>
          ))}
        </Column>
      </Row>
      {Children.toArray(children).length > 0 && (
        <Row wrap gap="xs">
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.sm },
  top: { alignItems: 'flex-start' },
  body: { flexGrow: 1, flexBasis: scalable(SIZE.textColumn) },
  line: { rowGap: 0, columnGap: SPACE.md },
});
