import type { ReactElement } from 'react';

import { usePost } from '@/api/posts';
import { Button } from '@/components/basics/button';
import { Loaded } from '@/components/basics/loaded';
import { Screen } from '@/components/frames/screen';
import { MissingPost, PostBody } from '@/components/posts/post-body';
import { MessageCircle } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>): ReactElement {
  const t = useT();
  const isGuest = useSession().status !== 'signedIn';
  const remote = usePost(route.params.id);
  return (
    <Screen
      hasBack
      title={remote.data ? undefined : t('guides')}
      onRefresh={remote.refetch}
      footer={
        <Button
          icon={MessageCircle}
          label={t('askUs')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <Loaded remote={remote}>
        {(post) => (post ? <PostBody post={post} /> : <MissingPost isGuest={isGuest} />)}
      </Loaded>
    </Screen>
  );
}
