import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChevronRight } from '@/constants/icons';
import { LEAD_PROBLEMS, PROBLEM_SIZES } from '@/constants/support';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { scalable } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { ProblemPicture } from './problem-picture';

/** The way to ask for help without writing. It needs no PIN and no signal. */
export function PicturesLead(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('PictureTicket'))}
      style={styles.lead}
    >
      <Row gap="xs">
        {LEAD_PROBLEMS.map((problem) => (
          <ProblemPicture key={problem} problem={problem} size={PROBLEM_SIZES.lead} />
        ))}
      </Row>
      <Row gap="xxs" style={styles.words}>
        <Text type="strong" color={COLORS.onAccent}>
          {useT()('tellWithPictures')}
        </Text>
        <Glyph icon={ChevronRight} color={COLORS.onAccent} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.accent,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(SIZE.textColumn),
    justifyContent: 'space-between',
  },
});
