import { type ReactElement, type ReactNode, useEffect } from 'react';

import { CircleAlert } from '@/constants/icons';
import { COLORS, SIZE } from '@/constants/theme';
import { announce } from '@/device/platform';

import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  label?: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

/** A label, a control and, under it, its error or else its hint. */
export function FieldFrame({ label, hint, problem, children }: Props): ReactElement {
  useEffect(() => {
    if (problem) announce(problem);
  }, [problem]);
  return (
    <Column gap="xs">
      {label && <Text type="strong">{label}</Text>}
      {children}
      {problem ? (
        <Row gap="xs">
          <Glyph icon={CircleAlert} color={COLORS.danger} size={SIZE.iconSmall} />
          <Text role="alert" color={COLORS.danger}>
            {problem}
          </Text>
        </Row>
      ) : (
        hint && <Text color={COLORS.quiet}>{hint}</Text>
      )}
    </Column>
  );
}
