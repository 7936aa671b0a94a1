import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, use, useRef, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { COLORS, SIZE, SPACE } from '@/constants/theme';

import { Column } from '../basics/layout';
import { Heading } from '../basics/text';
import { RevealOnScreen, useReveal } from './reveal';
import { type FrameProps, ScreenFrame } from './screen-frame';
import { TopAction } from './top-action';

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

/** A title stands above the content, unless the top row has only the top action, and so has room for it. */
export function useTitle(
  title: string | undefined,
  hasBack: boolean | undefined,
): { above?: ReactElement; beside?: ReactElement } {
  const hasRoom = use(TopAction) !== null && !hasBack;
  if (title === undefined) return {};
  return { [hasRoom ? 'beside' : 'above']: <ScreenTitle>{title}</ScreenTitle> };
}

interface Props extends FrameProps {
  title?: string;
  onRefresh?: Refresh;
  children: ReactNode;
}

export function Screen({ title, onRefresh, children, ...frame }: Props): ReactElement {
  const scrolling = useScrolling(frame.hasBack, onRefresh);
  const [scroll, content] = [useRef<ScrollView>(null), useRef<View>(null)];
  const reveal = useReveal(scroll, content);
  useScrollToTop(scroll as RefObject<ScrollView>);
  const { beside, above } = useTitle(title, frame.hasBack);
  return (
    <ScreenFrame besideBack={beside} {...frame}>
      <ScrollView {...scrolling} ref={scroll}>
        <Column ref={content} style={{ flexGrow: 1 }}>
          {above}
          <RevealOnScreen value={reveal}>{children}</RevealOnScreen>
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}
