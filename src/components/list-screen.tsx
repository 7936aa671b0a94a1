import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { PagedRemote } from '@/types/remote';

import { Button } from './button';
import { Column } from './layout';
import { Loaded } from './loaded';
import { ScreenTitle, useScrolling } from './screen';
import { type FrameProps, ScreenFrame } from './screen-frame';

interface Props<Item> extends FrameProps {
  title: string;
  list: PagedRemote<Item>;
  controls?: ReactNode;
  empty: ReactNode;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
}

export function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { title, list, controls, empty, keyOf, renderItem, ...frame } = props;
  const t = useT();
  const scrolling = useScrolling(frame.hasBack, list.refetch);
  const loadMore = useOnline() && list.loadMore ? () => void list.loadMore?.() : undefined;
  return (
    <ScreenFrame {...frame}>
      <FlatList
        {...scrolling}
        data={list.data}
        keyExtractor={keyOf}
        // Padding, not a gap, which the list would leave out when it measures rows.
        renderItem={({ item, index }) => (
          <View style={{ paddingTop: SPACE.md }}>{renderItem(item, index)}</View>
        )}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Column>
            <ScreenTitle>{title}</ScreenTitle>
            {controls}
            <Loaded remote={list}>{(items) => items.length === 0 && empty}</Loaded>
          </Column>
        }
        ListFooterComponent={
          loadMore && <Button look="link" label={t('showMore')} onPress={loadMore} />
        }
      />
    </ScreenFrame>
  );
}
