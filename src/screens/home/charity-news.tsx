import { type ReactElement, useState } from 'react';

import { Button } from '@/components/basics/button';
import { Column } from '@/components/basics/layout';
import { Heading } from '@/components/basics/text';
import { NewsCard } from '@/components/posts/news-card';
import { HOME_POSTS } from '@/constants/app';
import { useT } from '@/i18n/translate';
import type { Post } from '@contract/posts';

export function CharityNews({ posts = [] }: { posts?: Post[] }): ReactElement | null {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const news = posts.filter(({ kind }) => kind === 'News');
  if (news.length === 0) return null;
  const shown = showsAll ? news : news.slice(0, HOME_POSTS);
  return (
    <Column gap="sm">
      <Heading>{t('noticeNews')}</Heading>
      {shown.map((post) => (
        <NewsCard key={post.id} post={post} />
      ))}
      {shown.length < news.length && (
        <Button look="link" label={t('showMore')} onPress={() => setShowsAll(true)} />
      )}
    </Column>
  );
}
