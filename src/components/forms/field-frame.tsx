import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { CircleAlert } from '@/constants/icons';
import { COLORS, SIZE } from '@/constants/theme';
import { announce } from '@/device/platform';

import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { RevealOnScreen } from '../frames/reveal';
import { CurrentForm } from './form-status';

interface Props {
  label?: string;
  hint?: string;
  problem?: string;
  /** Keeps it above the keyboard. An iPhone does that only for a field of one line. */
  isBeingTyped?: boolean;
  children: ReactNode;
}

/** A label, a control and, under it, its error or else its hint. */
export function FieldFrame({ label, hint, problem, isBeingTyped, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const reveal = use(RevealOnScreen);
  const { tries } = use(CurrentForm);
  useEffect(() => {
    if (!problem) return;
    announce(problem);
    reveal(frame.current);
  }, [problem, tries, reveal]);
  useEffect(() => {
    if (!isBeingTyped) return undefined;
    if (Keyboard.isVisible()) reveal(frame.current);
    const listener = Keyboard.addListener('keyboardDidShow', () => reveal(frame.current));
    return () => listener.remove();
  }, [isBeingTyped, reveal]);
  return (
    <Column ref={frame} gap="xs">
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
