import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Info } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Post } from '@contract/posts';

import { Button } from '../basics/button';
import { EmptyState } from '../basics/empty-state';
import { Row } from '../basics/layout';
import { LinkedText } from '../basics/linked-text';
import { MembersOnlyChip } from '../basics/status-chips';
import { Text } from '../basics/text';
import { ScreenTitle } from '../frames/screen';
import { Cover } from '../programme/cover';

export function PostBody({ post }: { post: Post }): ReactElement {
  const t = useT();
  const day = useFormat().day(post.createdAt);
  const isNews = post.kind === 'News';
  return (
    <>
      {post.pictureId !== undefined && <Cover listing={post} />}
      <ScreenTitle>{post.title}</ScreenTitle>
      {(isNews || post.membersOnly) && (
        <Row wrap>
          {isNews && <Text type="label" color={COLORS.quiet}>{`${t('noticeNews')} · ${day}`}</Text>}
          {post.membersOnly && <MembersOnlyChip />}
        </Row>
      )}
      <LinkedText>{post.body}</LinkedText>
    </>
  );
}

/** The server does not say which, since that would tell a guest of a members' post. */
export function MissingPost({ isGuest }: { isGuest: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Info} text={t('postIsGone')}>
      {isGuest && (
        <Button look="outline" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </EmptyState>
  );
}
