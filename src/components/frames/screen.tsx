import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, use, useRef, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';

import { Column } from '../basics/layout';
import { Heading } from '../basics/text';
import { RevealOnScreen, useReveal } from './reveal';
import { type FrameProps, ScreenFrame, TopAction } from './screen-frame';

type Refresh = () => Promise<unknown>;

/** How every screen scrolls, and pulls to refresh. */
export function useScrolling(hasBack: boolean | undefined, refresh?: Refresh): ScrollViewProps {
  const hasTopRow = use(TopAction) !== null || hasBack;
  const [isRefreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  };
  return {
    // So that a keyboard can scroll a screen that has nothing to tap.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: { flex: 1, minHeight: SIZE.bodyHeight },
    contentContainerStyle: {
      flexGrow: 1,

      padding: SPACE.lg,
      paddingTop: hasTopRow ? SPACE.xs : SPACE.lg,
    },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        colors={[COLORS.accent]}
        tintColor={COLORS.accent}
      />
    ),
  };
}

export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Heading level={1} type="title">
      {children}
    </Heading>
  );
}

interface Props extends FrameProps {
  title?: string;
  onRefresh?: Refresh;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({ title, onRefresh, scrollRef, children, ...frame }: Props): ReactElement {
  const scrolling = useScrolling(frame.hasBack, onRefresh);
  const [ownScroll, content] = [useRef<ScrollView>(null), useRef<View>(null)];
  const scroll = scrollRef ?? ownScroll;
  const reveal = useReveal(scroll, content);
  useScrollToTop(scroll as RefObject<ScrollView>);
  return (
    <ScreenFrame {...frame}>
      <ScrollView {...scrolling} ref={scroll}>
        <Column ref={content} style={{ flexGrow: 1 }}>
          {title !== undefined && <ScreenTitle>{title}</ScreenTitle>}
          <RevealOnScreen value={reveal}>{children}</RevealOnScreen>
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}
