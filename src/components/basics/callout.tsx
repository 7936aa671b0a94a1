import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { type Icon, RotateCw } from '@/constants/icons';
import { TONE_ICONS } from '@/constants/statuses';
import { RADIUS, SPACE, type Tone, TONES } from '@/constants/theme';
import { READING_TIME_MS } from '@/constants/timing';
import { announce } from '@/device/platform';
import { useOnline } from '@/device/status';
import { errorText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { Glyph } from './glyph';
import { Column, Row } from './layout';
import { Text } from './text';
import { useHasPassed } from './use-has-passed';

interface Props {
  tone: Tone;
  text: string;
  icon?: Icon;
  /** Read out by a screen reader when it appears. */
  spoken?: boolean;
  children?: ReactNode;
}

export function Callout({
  tone,
  text,
  icon = TONE_ICONS[tone],
  spoken,
  children,
}: Props): ReactElement {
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

/** She is told that it failed for as long as it takes to read, and then that she can go on. */
function ConnectionFailure(): ReactElement {
  const t = useT();
  const isRead = useHasPassed(READING_TIME_MS);
  return useOnline() && isRead ? (
    <Callout tone="waiting" icon={RotateCw} text={t('connectedAgain')} spoken />
  ) : (
    <Callout tone="danger" text={t('errorNO_CONNECTION')} spoken />
  );
}

export function ErrorCallout({ error }: { error: Failure | null }): ReactElement | null {
  const t = useT();
  // Sign in opens over the screen for this one, and puts it right.
  if (!error || error.code === 'UNAUTHORIZED') return null;
  if (error.code === 'NO_CONNECTION') return <ConnectionFailure />;
  return <Callout tone="danger" text={errorText(t, error.code)} spoken />;
}

const styles = StyleSheet.create({
  callout: { flexShrink: 0, padding: SPACE.md, borderRadius: RADIUS.sm },
});
