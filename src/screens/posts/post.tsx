import { type ReactElement, useEffect } from 'react';

import { usePost } from '@/api/posts';
import { Button } from '@/components/basics/button';
import { Loaded } from '@/components/basics/loaded';
import { Screen } from '@/components/frames/screen';
import { useLinkPreviewUntil } from '@/components/frames/use-link-preview';
import { MissingPost, PostBody } from '@/components/posts/post-body';
import { ShareButton } from '@/components/programme/share-button';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';
import type { Post } from '@contract/posts';

import { useSeen } from '../notices/use-seen';

function News({ post }: { post: Post }): ReactElement {
  useSeen(({ postId }) => postId === post.id);
  return <PostBody post={post} />;
}

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactElement {
  const { id } = route.params;
  const t = useT();
  const isGuest = useSession().status !== 'signedIn';
  const remote = usePost(id, 0);
  useLinkPreviewUntil(remote);
  const isGuide = remote.data?.kind === 'Guide';
  // A shared link does not say which kind it is, and a guide belongs under Support.
  useEffect(() => {
    if (isGuide) navigation.replace('Guide', { id });
  }, [isGuide, id, navigation]);

  const { title = '', membersOnly = true, activityId, courseId } = remote.data ?? {};
  const listingId = activityId ?? courseId;
  return (
    <Screen
      hasBack
      title={remote.data ? undefined : t('noticeNews')}
      besideBack={!membersOnly && <ShareButton text={title} path={`/posts/${id}`} />}
      onRefresh={remote.refetch}
      footer={
        listingId !== undefined && (
          <Button
            label={t(activityId ? 'seeActivity' : 'seeCourse')}
            onPress={() =>
              navigation.navigate(activityId ? 'Activity' : 'Course', { id: listingId })
            }
          />
        )
      }
    >
      <Loaded remote={remote}>
        {(post) => (post ? <News post={post} /> : <MissingPost isGuest={isGuest} />)}
      </Loaded>
    </Screen>
  );
}
