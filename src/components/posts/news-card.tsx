import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChevronRight, Megaphone } from '@/constants/icons';
import { COLORS, SPACE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { Post } from '@contract/posts';

import { Card } from '../basics/card';
import { Emblem } from '../basics/emblem';
import { Glyph } from '../basics/glyph';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { Thumbnail } from '../programme/cover';

export function NewsCard({ post }: { post: Post }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const day = useFormat().day(post.createdAt);
  return (
    <Card onPress={() => navigation.navigate('Post', { id: post.id })} style={styles.card}>
      {post.pictureId ? <Thumbnail listing={post} /> : <Emblem icon={Megaphone} />}
      <Column gap="xxs" style={styles.words}>
        <Text type="strong">{post.title}</Text>
        <Text type="small" color={COLORS.quiet}>
          {post.membersOnly ? `${day} · ${t('membersOnly')}` : day}
        </Text>
      </Column>
      <Glyph icon={ChevronRight} color={COLORS.quiet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  words: { flex: 1 },
});
