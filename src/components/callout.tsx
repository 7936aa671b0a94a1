import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { CircleAlert, CircleCheck, type Icon, Info, Star, TriangleAlert } from '@/constants/icons';
import { RADIUS, SPACE, type Tone, TONES } from '@/constants/theme';
import { announce } from '@/device/platform';
import { errorText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';

const ICONS: Record<Tone, Icon> = {
  plain: Info,
  accent: Star,
  good: CircleCheck,
  waiting: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  tone: Tone;
  text: string;
  icon?: Icon;
  /** Read out by a screen reader when it appears. */
  spoken?: boolean;
  children?: ReactNode;
}

export function Callout({ tone, text, icon = ICONS[tone], spoken, children }: Props): ReactElement {
  const { ink, fill } = TONES[tone];
  useEffect(() => {
    if (spoken) announce(text);
  }, [spoken, text]);
  return (
    <Column gap="sm" style={[styles.callout, { backgroundColor: fill }]}>
      <Row>
        <Glyph icon={icon} color={ink} />
        <Text type="strong" color={ink} role={spoken ? 'alert' : undefined}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

export function ErrorCallout({ error }: { error: Failure | null }): ReactElement | null {
  const t = useT();
  // Sign in opens over the screen for this one, and puts it right.
  if (!error || error.code === 'UNAUTHORIZED') return null;
  return <Callout tone="danger" text={errorText(t, error.code)} spoken />;
}

const styles = StyleSheet.create({
  callout: { flexShrink: 0, padding: SPACE.md, borderRadius: RADIUS.sm },
});
