import type { ReactElement } from 'react';

import type { Icon } from '@/constants/icons';
import { COLORS, SIZE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  icon: Icon;
  children: string;
}

/** A labelled value on a detail screen. */
export function Fact({ icon, label, children }: Props & { label: string }): ReactElement {
  return (
    <Row gap="md">
      <Glyph icon={icon} />
      <Column gap="xxs">
        <Text type="label" color={COLORS.quiet}>
          {label}
        </Text>
        <Text>{children}</Text>
      </Column>
    </Row>
  );
}

/** A value on a card, where its icon is label enough. */
export function BriefFact({ icon, children }: Props): ReactElement {
  return (
    <Row>
      <Glyph icon={icon} color={COLORS.quiet} size={SIZE.iconSmall} />
      <Text color={COLORS.quiet}>{children}</Text>
    </Row>
  );
}
