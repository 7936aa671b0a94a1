import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { SmallPicture } from './category-art';
import { CurrentCharity, useCategories } from './current-charity';
import { Row } from './layout';
import { Strip } from './strip';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  /** Empty for all of them. */
  value: string;
  onChange(category: string): void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const t = useT();
  const categoryOf = useCategories();
  return (
    <Strip>
      <Row role="radiogroup" aria-label={t('category')}>
        {['', ...(use(CurrentCharity)?.categories ?? [])].map((category) => {
          const { name, look } = categoryOf(category);
          const isChosen = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? '' : category)}
              style={[styles.chip, isChosen && styles.chosen]}
            >
              {category !== '' && <SmallPicture icon={look.icons[0]} tint={look.tint} />}
              <Text
                type="label"
                color={isChosen ? COLORS.onAccent : COLORS.text}
                style={styles.name}
              >
                {category ? name : t('allCategories')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Strip>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  chosen: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  name: { paddingHorizontal: SPACE.sm },
});
