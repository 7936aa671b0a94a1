import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrowLeft } from '@/constants/icons';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { coveredStyle, scalable } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { OfflineBanner } from './offline-banner';

export interface FrameProps {
  hasBack?: boolean;
  /** Stays in view at the top while the screen scrolls. */
  besideBack?: ReactNode;
  /** Stays in view under that, across the screen. Short of room, it gives way and shows its end. */
  pinned?: ReactNode;
  /** The main action. It stays in reach of the thumb, and above the keyboard. */
  footer?: ReactNode;
}

/** While a gate is shut, its screen draws this in its own place. It keeps its state meanwhile. */
export const StandIn = createContext<ReactElement | null>(null);

/** Stands at the top of every screen under it, and of what stands in for them. */
export const TopAction = createContext<ReactElement | null>(null);

export function ScreenFrame({
  hasBack,
  besideBack,
  pinned,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const pinnedScroll = useRef<ScrollView>(null);
  const topAction = use(TopAction);
  const standIn = use(StandIn);
  if (standIn) return <StandIn value={null}>{standIn}</StandIn>;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, !isFocused && coveredStyle]}>
      <View style={[styles.page, safeArea]}>
        <OfflineBanner />
        {(hasBack || topAction) && (
          <Row wrap gap="xs" style={styles.top}>
            {hasBack && (
              <View style={styles.back}>
                <Button
                  look="link"
                  icon={ArrowLeft}
                  label={t('back')}
                  onPress={navigation.goBack}
                />
              </View>
            )}
            {topAction ?? besideBack}
          </Row>
        )}
        {pinned && (
          <ScrollView
            ref={pinnedScroll}
            onLayout={() => pinnedScroll.current?.scrollToEnd({ animated: false })}
            style={styles.pinned}
            alwaysBounceVertical={false}
          >
            {pinned}
          </ScrollView>
        )}
        {children}
        {footer && (
          <ScrollView
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  top: { paddingHorizontal: SPACE.lg },
  back: { flexGrow: 1, alignItems: 'flex-start', marginLeft: -SPACE.sm },
  pinned: {
    flexGrow: 0,
    flexShrink: 100,
    minHeight: scalable(SIZE.button + 2 * SPACE.md),
    maxHeight: SIZE.pinnedHeight,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
  },
  footer: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: SIZE.footerHeight,
    borderTopWidth: SIZE.line,
    borderTopColor: COLORS.line,
  },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
