import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { scalable } from '@/device/platform';
import type { Pictured } from '@/types/updates';

import { Card } from '../basics/card';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Thumbnail } from './cover';

interface Props {
  listing: Pictured;
  title: string;
  /** What she decides by. */
  when: string;
  faded?: boolean;
  onPress(): void;
  /** What follows it, in less weight. */
  lines: (string | false | undefined)[];
  /** Small facts and chips, across the card. */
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
          {lines.map((line) =>
            line ? (
              <Text key={line} type="small" color={COLORS.quiet}>
                {line}
              </Text>
            ) : null,
          )}
        </Column>
      </Row>
      {Children.toArray(children).length > 0 && (
        <Row wrap gap="md" style={styles.facts}>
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
  facts: { rowGap: SPACE.xs, paddingHorizontal: SPACE.xxs },
});
