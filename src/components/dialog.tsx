import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, OPACITY, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { DIALOG_FADE_MS } from '@/constants/timing';

import { Heading } from './text';

export interface DialogProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. It hides while another screen, such as Sign in, is on top. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={DIALOG_FADE_MS}
      backdropTransitionInTiming={DIALOG_FADE_MS}
      backdropColor={COLORS.text}
      backdropOpacity={OPACITY.backdrop}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.backdrop, { marginBottom: SPACE.md + insets.bottom }]}
    >
      <ScrollView
        style={styles.sheet}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <Heading>{title}</Heading>
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', alignItems: 'center', margin: SPACE.md },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.dialog,
    maxHeight: SIZE.dialogHeight,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
});
