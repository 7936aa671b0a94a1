import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { type ScrollView, View } from 'react-native';

import { SPACE } from '@/constants/theme';

type Reveal = (view: View | null) => void;

/** Scrolls a part of the screen to the top. Of several that ask together, the highest wins. */
export const RevealOnScreen = createContext<Reveal>(() => undefined);

export function useReveal(
  scroll: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Reveal {
  const asking = useRef<View[]>([]);
  return useCallback(
    (view) => {
      if (!view || asking.current.push(view) > 1) return;
      // A frame later, after the scroll that focusing a field causes.
      requestAnimationFrame(() => {
        let top = Infinity;
        for (const each of asking.current.splice(0)) {
          if (!content.current) return;
          each.measureLayout(content.current, (_x, y) => {
            top = Math.min(top, y);
            scroll.current?.scrollTo({ y: top, animated: false });
          });
        }
      });
    },
    [scroll, content],
  );
}

/** Scrolls its children into view whenever `on` takes a new value, other than none. */
export function Revealed({ on, children }: { on: unknown; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  const reveal = use(RevealOnScreen);
  useEffect(() => {
    if (on) reveal(view.current);
  }, [on, reveal]);
  return (
    <View ref={view} style={{ gap: SPACE.md }}>
      {children}
    </View>
  );
}
