import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PROBLEM_SIZES } from '@/constants/support';
import { COLORS } from '@/constants/theme';
import { usePhraseBook, useT } from '@/i18n/translate';
import { byUrgency, type Problem } from '@contract/problems';

import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { ProblemPicture } from './problem-picture';

/** Each as its picture and her own words for it. Any after `most` are only counted. */
export function ProblemList({
  problems,
  most,
}: {
  problems: Problem[];
  most?: number;
}): ReactElement {
  const t = useT();
  const captions = usePhraseBook().problems;
  const shown = byUrgency(problems).slice(0, most);
  const count = problems.length - shown.length;
  return (
    <Column gap="xs">
      {shown.map((problem) => (
        <Row key={problem}>
          <View>
            <ProblemPicture problem={problem} size={PROBLEM_SIZES.row} />
          </View>
          <Text type="strong">{captions[problem]}</Text>
        </Row>
      ))}
      {count > 0 && <Text color={COLORS.quiet}>{t('moreProblems', { count })}</Text>}
    </Column>
  );
}
