import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BookOpen } from '@/constants/icons';
import type { Post } from '@contract/posts';

import { LinkRow } from '../basics/link-row';

export function GuideRow({ guide: { id, title } }: { guide: Post }): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkRow icon={BookOpen} label={title} onPress={() => navigation.navigate('Guide', { id })} />
  );
}
