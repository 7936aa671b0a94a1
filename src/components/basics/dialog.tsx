import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, OPACITY, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { DIALOG_FADE_MS, TAP_GUARD_MS } from '@/constants/timing';
import { useT } from '@/i18n/translate';

import { TopAction } from '../frames/top-action';
import { Button } from './button';
import { Heading } from './text';
import { useHasPassed } from './use-has-passed';

export interface DialogProps {
  title: string;
  onClose(): void;
  /** When this changes, she gets another moment before a tap counts. */
  revision?: unknown;
  children?: ReactNode;
}

/** Open for as long as it is rendered. It hides while another screen, such as Sign in, is on top. */
export function Dialog(props: DialogProps & { buttons?: ReactNode }): ReactElement | null {
  const { title, onClose, revision, buttons, children } = props;
  const t = useT();
  const takesTaps = useHasPassed(TAP_GUARD_MS, revision);
  const insets = useSafeAreaInsets();
  const topAction = use(TopAction);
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
      onBackdropPress={() => takesTaps && onClose()}
      onBackButtonPress={onClose}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: SPACE.md + insets.bottom }]}
    >
      {topAction && <View style={[styles.top, { marginRight: insets.right }]}>{topAction}</View>}
      <View style={[styles.sheet, { pointerEvents: takesTaps ? 'auto' : 'none' }]}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons ?? <Button look="outline" label={t('close')} onPress={onClose} />}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    margin: 0,
    paddingHorizontal: SPACE.md,
  },
  // Exactly over the screen's own.
  top: {
    alignSelf: 'flex-end',
    marginBottom: 'auto',
    paddingRight: SPACE.lg - SPACE.md,
    paddingVertical: SPACE.xs,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    maxHeight: SIZE.dialogHeight,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
  buttons: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: SIZE.line,
    borderTopColor: COLORS.line,
  },
});
