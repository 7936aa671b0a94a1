import { type ReactElement, useEffect } from 'react';

import { useUpdates } from '@/api/news';
import { markNoticesRead, useNotices } from '@/api/notices';
import { useHasPin } from '@/api/pin';
import { UpdateRow } from '@/components/account/update-row';
import { Button } from '@/components/basics/button';
import { EmptyState } from '@/components/basics/empty-state';
import { Row } from '@/components/basics/layout';
import { LinkRow } from '@/components/basics/link-row';
import { ListScreen } from '@/components/frames/list-screen';
import { Bell, Check, Lock } from '@/constants/icons';
import { useScreenInView } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { openUpdate } from '@/navigation/updates';

export function UpdatesScreen({ route, navigation }: ScreenProps<'Updates'>): ReactElement {
  const t = useT();
  const updates = useUpdates();
  const notices = useNotices().data;
  const tapped = notices?.find(({ id }) => id === route.params?.open);
  const hasPin = useHasPin();
  const isInView = useScreenInView();
  useEffect(() => {
    if (!tapped || !isInView) return;
    navigation.setParams({ open: undefined });
    openUpdate(navigation, tapped);
  }, [tapped, isInView, navigation]);
  return (
    <ListScreen
      hasBack
      title={t('updates')}
      list={updates}
      controls={
        <>
          {hasPin && (
            <LinkRow
              icon={Lock}
              label={t('repliesAreLocked')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Support' })}
            />
          )}
          {updates.data?.some(({ read }) => !read) && (
            <Row>
              <Button
                look="link"
                icon={Check}
                label={t('markAllRead')}
                onPress={() => markNoticesRead(notices ?? [])}
              />
            </Row>
          )}
        </>
      }
      empty={<EmptyState icon={Bell} text={t('noUpdates')} />}
      keyOf={({ id }) => id}
      renderItem={(update) => (
        <UpdateRow update={update} onPress={() => openUpdate(navigation, update)} />
      )}
    />
  );
}
