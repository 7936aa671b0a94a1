import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

import { Column, Row } from '../basics/layout';
import { useScrolling } from '../frames/screen';

/** The row of buttons in a thread's header. */
export function ChatActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.actions}>
      {children}
    </Row>
  );
}

/** In the place of a thread that has not loaded. */
export function ChatBlank({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...useScrolling(true)}>
      <Column>{children}</Column>
    </ScrollView>
  );
}

/** Names the screen for a screen reader, and takes no room from the thread. */
export function HiddenTitle({ children }: { children: string }): ReactElement {
  return (
    <View accessible role="heading" aria-level={1} aria-label={children} style={styles.hidden} />
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  hidden: { height: SIZE.line, marginBottom: -SIZE.line },
});
