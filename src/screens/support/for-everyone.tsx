import type { ReactElement } from 'react';

import { usePosts } from '@/api/posts';
import { Column } from '@/components/basics/layout';
import { Heading } from '@/components/basics/text';
import { GuideRow } from '@/components/posts/guide-row';
import { CharityPlace } from '@/components/support/charity-place';
import { useT } from '@/i18n/translate';

/** The end of Support, which needs no account, PIN or signal: guides, and where to find us. */
export function ForEveryone(): ReactElement {
  const t = useT();
  const guides = usePosts().data?.filter(({ kind }) => kind === 'Guide') ?? [];
  return (
    <>
      {guides.length > 0 && (
        <Column gap="sm">
          <Heading>{t('guides')}</Heading>
          {guides.map((guide) => (
            <GuideRow key={guide.id} guide={guide} />
          ))}
        </Column>
      )}
      <CharityPlace />
    </>
  );
}
