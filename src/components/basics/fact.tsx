import type { ReactElement, ReactNode } from 'react';

import type { Icon } from '@/constants/icons';
import { COLORS, SIZE } from '@/constants/theme';
import { scalable } from '@/device/platform';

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

interface LeadProps extends Props {
  detail?: string;
  /** Stands at its end, or under its words if there is no room. */
  action?: ReactNode;
}

/** One of the facts that she decides by, which need no label. */
export function LeadFact({ icon, detail, action, children }: LeadProps): ReactElement {
  return (
    <Row gap="md">
      <Glyph icon={icon} size={SIZE.iconLarge} />
      <Row wrap gap="xs" style={{ flex: 1, rowGap: 0 }}>
        <Column gap="xxs" style={{ flexGrow: 1, flexBasis: scalable(SIZE.textColumn) }}>
          <Text type="strong">{children}</Text>
          {detail !== undefined && <Text color={COLORS.quiet}>{detail}</Text>}
        </Column>
        {action}
      </Row>
    </Row>
  );
}

/** A value on a card, where its icon is label enough. */
export function BriefFact({
  icon,
  isSmall,
  children,
}: Props & { isSmall?: boolean }): ReactElement {
  return (
    <Row gap={isSmall ? 'xs' : 'sm'} style={{ maxWidth: '100%' }}>
      <Glyph icon={icon} color={COLORS.quiet} size={SIZE.iconSmall} />
      <Text type={isSmall ? 'small' : 'body'} color={COLORS.quiet}>
        {children}
      </Text>
    </Row>
  );
}
