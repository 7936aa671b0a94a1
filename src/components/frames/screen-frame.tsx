import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrowLeft } from '@/constants/icons';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { coveredStyle } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { IconButton } from '../basics/icon-button';
import { Row } from '../basics/layout';
import { OfflineBanner } from './offline-banner';
import { TopAction } from './top-action';

export interface FrameProps {
  hasBack?: boolean;
  /** Stays in view at the top while the screen scrolls. */
  besideBack?: ReactNode;
  /** Stays in view under that, across the screen. Short of room, it gives way and shows its end. */
  pinned?: ReactNode;
  /** The main action. It stays in reach of the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** The footer is one row of a chat, with little room around it. */
  hasSlimFooter?: boolean;
}

/** While a gate is shut, its screen draws this in its own place. It keeps its state meanwhile. */
export const StandIn = createContext<ReactElement | null>(null);

export function ScreenFrame({
  hasBack,
  besideBack,
  pinned,
  footer,
  hasSlimFooter,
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
        {/* Under the top action, so that it never moves from where her thumb expects it. */}
        {!topAction && <OfflineBanner />}
        {(hasBack || topAction) && (
          <Row gap="xs" wrap={!topAction} style={[styles.top, topAction && styles.withAction]}>
            {hasBack &&
              (topAction && besideBack ? (
                <View style={styles.arrow}>
                  <IconButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />
                </View>
              ) : (
                <View style={styles.back}>
                  <Button
                    look="link"
                    icon={ArrowLeft}
                    label={t('back')}
                    onPress={navigation.goBack}
                  />
                </View>
              ))}
            {besideBack}
            {topAction}
          </Row>
        )}
        {topAction && <OfflineBanner />}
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
            contentContainerStyle={[styles.footerContent, hasSlimFooter && styles.slim]}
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
  withAction: { paddingTop: SPACE.xs },
  back: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', marginLeft: -SPACE.sm },
  arrow: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  slim: { gap: SPACE.xs, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  pinned: {
    flexGrow: 0,
    flexShrink: 100,
    minHeight: SIZE.touch,
    maxHeight: SIZE.pinnedHeight,
    borderBottomWidth: SIZE.line,
    borderBottomColor: COLORS.line,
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
