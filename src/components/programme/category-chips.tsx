import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Row } from '../basics/layout';
import { Strip } from '../basics/strip';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { CurrentCharity, useCategories } from '../frames/current-charity';
import { SmallPicture } from './category-art';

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
