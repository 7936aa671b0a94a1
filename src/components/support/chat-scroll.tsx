import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { ChevronDown } from '@/constants/icons';
import { ChevronUp } from '@/constants/rare-icons';
import { CHAT_SLACK } from '@/constants/support';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { SCROLL_TICK_MS } from '@/constants/timing';
import { useScreenInView } from '@/device/status';
import { useT } from '@/i18n/translate';

import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useScrolling } from '../frames/screen';

export interface ChatControl {
  /** Goes to the end, and stays there as the thread grows. */
  showEnd(): void;
  /** Stays where it is as the thread grows. */
  holdStill(): void;
}

const ItemViews = createContext(new Map<string, View | null>());

/** A message that `ChatScroll` can find by its id. */
export function ChatItem(props: {
  id: string;
  startsUnread: boolean;
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const views = use(ItemViews);
  return (
    <View collapsable={false} ref={(view) => void views.set(props.id, view)} style={styles.item}>
      {props.startsUnread && (
        <Row>
          <View style={styles.rule} />
          <Text type="tab" color={COLORS.accent}>
            {t('isNew')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {props.children}
    </View>
  );
}

interface Props {
  /** Unread replies that have not been in view, the oldest first. */
  unseenIds: string[];
  /** Once a reply's last line has been in view. */
  onSeen(id: string): void;
  onRefresh(): Promise<unknown>;
  ref: Ref<ChatControl>;
  children: ReactNode;
}

/** Opens at the first unread reply, or else at the end. It follows new messages only while she is at the end. */
export function ChatScroll({ unseenIds, onSeen, onRefresh, ref, children }: Props): ReactElement {
  const t = useT();
  const scrolling = useScrolling(true, onRefresh);
  const isInView = useScreenInView();
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [views] = useState(() => new Map<string, View | null>());
  const isAtEnd = useRef(true);
  const knownIds = useRef(new Set<string>());
  const heights = useRef({ frame: 0, content: 0 });
  const [outOfView, setOutOfView] = useState<Record<string, 'above' | 'below'>>({});

  function look(): void {
    if (!isInView || unseenIds.length === 0) return;
    frame.current?.measureInWindow((_x, top, _width, height) => {
      for (const id of unseenIds) {
        views.get(id)?.measureInWindow((_left, y, _itsWidth, itsHeight) => {
          const end = y + itsHeight;
          const isAbove = end <= top + SIZE.touch;
          if (!isAbove && end <= top + height + CHAT_SLACK) return onSeen(id);
          const side = isAbove ? 'above' : 'below';
          setOutOfView((sides) => (sides[id] === side ? sides : { ...sides, [id]: side }));
        });
      }
    });
  }

  function noteOffset(y: number): void {
    isAtEnd.current = y + heights.current.frame >= heights.current.content - CHAT_SLACK;
  }

  function show(id: string): void {
    isAtEnd.current = false;
    if (!content.current) return;
    views.get(id)?.measureLayout(content.current, (_x, y) => {
      scroll.current?.scrollTo({ y, animated: false });
      noteOffset(y);
      look();
    });
  }

  function showEnd(): void {
    isAtEnd.current = true;
    scroll.current?.scrollToEnd({ animated: false });
  }

  function onResize(part: 'frame' | 'content', height: number): void {
    heights.current[part] = height;
    const arrived = unseenIds.find((id) => !knownIds.current.has(id));
    for (const id of unseenIds) knownIds.current.add(id);
    if (isAtEnd.current && arrived) return show(arrived);
    if (isAtEnd.current) showEnd();
    look();
  }

  function onScroll({ contentOffset }: NativeScrollEvent): void {
    noteOffset(contentOffset.y);
    look();
  }

  useImperativeHandle(ref, () => ({ showEnd, holdStill: () => void (isAtEnd.current = false) }));
  // For when she comes back to the screen, and nothing moves.
  useEffect(() => {
    if (unseenIds.every((id) => knownIds.current.has(id)) || !isAtEnd.current) look();
  });

  const waiting = unseenIds.filter((id) => outOfView[id]);
  const [next = ''] = waiting;
  const isAbove = outOfView[next] === 'above';
  return (
    <View ref={frame} collapsable={false} style={scrolling.style}>
      <ScrollView
        {...scrolling}
        ref={scroll}
        style={styles.scroll}
        contentContainerStyle={styles.content}
        scrollEventThrottle={SCROLL_TICK_MS}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        onLayout={({ nativeEvent }) => onResize('frame', nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => onResize('content', height)}
      >
        <Column ref={content} collapsable={false} gap="sm">
          <ItemViews value={views}>{children}</ItemViews>
        </Column>
      </ScrollView>
      {next !== '' && (
        <Touchable
          aria-label={t('unread', { count: waiting.length })}
          onPress={() => show(next)}
          style={[styles.more, isAbove ? styles.above : styles.below]}
        >
          <Text type="tab" color={COLORS.onAccent}>
            {String(waiting.length)}
          </Text>
          <Glyph icon={isAbove ? ChevronUp : ChevronDown} color={COLORS.onAccent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  item: { gap: SPACE.sm },
  rule: { flex: 1, height: SIZE.line, backgroundColor: COLORS.onAccentQuiet },
  more: {
    position: 'absolute',
    right: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.accent,
  },
  above: { top: SPACE.sm },
  below: { bottom: SPACE.sm },
});
