import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_LANGUAGE } from '@/constants/languages';
import { Award } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE, type TypeStyle } from '@/constants/theme';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { formatter } from '@/i18n/format';
import { translator, useLanguage } from '@/i18n/translate';
import type { FullCourse } from '@contract/courses';
import type { Language } from '@contract/languages';
import { termsOf } from '@contract/listings';
import { translated } from '@contract/translations';

import { Glyph } from '../basics/glyph';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { BrandPanel } from '../frames/brand-panel';

/** In her language and, under that, in English for whoever she shows it to. */
function Bilingual({
  type,
  textIn,
}: {
  type: TypeStyle;
  textIn(language: Language): string;
}): ReactElement {
  const [hers, english] = [textIn(useLanguage()), textIn(DEFAULT_LANGUAGE)];
  return (
    <Column gap="xxs">
      <Text type={type} centered>
        {hers}
      </Text>
      {english !== hers && (
        <Text type="small" color={COLORS.quiet} centered>
          {english}
        </Text>
      )}
    </Column>
  );
}

/** Says what the one that staff print says. */
export function Certificate({
  course,
  holder,
}: {
  course: FullCourse;
  holder: string;
}): ReactElement {
  const now = useNow();
  const days = termsOf(course)
    .meetings.filter(({ startAt }) => startAt <= now)
    .map(({ startAt }) => localDate(startAt));
  const heldIn = (language: Language): string => {
    const span = days.filter((_day, index) => index === 0 || index === days.length - 1);
    const sessions = translator(language)('sessionsCount', { count: days.length });
    return `${sessions}\n${span.map(formatter(language, now).date).join(' – ')}`;
  };
  return (
    <BrandPanel>
      <Column gap="lg" style={styles.sheet}>
        <Column style={styles.seal}>
          <Glyph icon={Award} size={SIZE.badge} />
        </Column>
        <Bilingual type="strong" textIn={(language) => translator(language)('certificateTitle')} />
        <Text type="title" color={COLORS.accent} centered>
          {holder}
        </Text>
        <Bilingual type="body" textIn={(language) => translator(language)('hasCompleted')} />
        <Bilingual type="heading" textIn={(language) => translated(course, language).title} />
        <Bilingual type="small" textIn={heldIn} />
      </Column>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  sheet: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xxl,
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.strongLine,
    borderColor: COLORS.flowerHeart,
    backgroundColor: COLORS.card,
  },
  seal: { alignItems: 'center' },
});
