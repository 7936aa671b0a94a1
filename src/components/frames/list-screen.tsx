import { useScrollToTop } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from 'react';
import { FlatList, View, type ViewToken } from 'react-native';

import { LIST_SCREENS_DRAWN, VIEWABILITY } from '@/constants/app';
import { SPACE } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { PagedRemote } from '@/types/remote';

import { Button } from '../basics/button';
import { Column } from '../basics/layout';
import { Loaded } from '../basics/loaded';
import { HasBeenInView } from '../programme/cover';
import { useScrolling, useTitle } from './screen';
import { type FrameProps, ScreenFrame } from './screen-frame';

interface Props<Item> extends FrameProps {
  title: string;
  list: PagedRemote<Item>;
  controls?: ReactNode;
  empty: ReactNode;
  /** Follows the last row. */
  after?: ReactNode;
  keyOf(item: Item): string;
  /** Whether a row follows the one before with no gap. */
  joinsAbove?(index: number): boolean;
  renderItem(item: Item, index: number): ReactElement;
}

export function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { title, list, controls, empty, after, keyOf, joinsAbove, renderItem, ...frame } = props;
  const t = useT();
  const scrolling = useScrolling(frame.hasBack, list.refetch);
  const loadMore = useOnline() && list.loadMore ? () => void list.loadMore?.() : undefined;
  const rows = useRef<FlatList<Item>>(null);
  useScrollToTop(rows as RefObject<FlatList<Item>>);
  // By position, since a list says nothing when new rows take the places of those in view.
  const [lastSeen, setLastSeen] = useState(-1);
  const noteSeen = useCallback(({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
    setLastSeen((before) => Math.max(before, ...viewableItems.map(({ index }) => index ?? -1)));
  }, []);
  const { beside, above } = useTitle(title, frame.hasBack);
  return (
    <ScreenFrame besideBack={beside} {...frame}>
      <FlatList
        {...scrolling}
        ref={rows}
        data={list.data}
        windowSize={LIST_SCREENS_DRAWN}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={noteSeen}
        keyExtractor={keyOf}
        // Padding, not a gap, which the list would leave out when it measures rows.
        renderItem={({ item, index }) => (
          <View style={{ paddingTop: joinsAbove?.(index) ? 0 : SPACE.sm, gap: SPACE.sm }}>
            <HasBeenInView value={index <= lastSeen}>{renderItem(item, index)}</HasBeenInView>
          </View>
        )}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Column style={{ paddingBottom: SPACE.xs }}>
            {above}
            {controls}
            <Loaded remote={list}>{(items) => items.length === 0 && empty}</Loaded>
          </Column>
        }
        ListFooterComponent={
          <>
            {loadMore && <Button look="link" label={t('showMore')} onPress={loadMore} />}
            {after && <Column style={{ paddingTop: SPACE.lg }}>{after}</Column>}
          </>
        }
      />
    </ScreenFrame>
  );
}
