import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Check } from '@/constants/icons';
import { Delete } from '@/constants/rare-icons';
import { PIN_KEYS } from '@/constants/support';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import { PIN_DIGITS } from '@contract/limits';

import { Callout } from '../basics/callout';
import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { Heading, Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

interface Props {
  title: string;
  problem?: string;
  /** Names the key that sends it. */
  doneLabel: string;
  busy?: boolean;
  onDone(pin: string): void;
}

/** Keys of our own, so that no keyboard learns the PIN and no browser offers to save it. */
export function PinPad({ title, problem, doneLabel, busy, onDone }: Props): ReactElement {
  const t = useT();
  const [pin, setPin] = useState('');
  const isReady = pin.length >= PIN_DIGITS.min && !busy;
  const digit = (key: string): ReactElement => (
    <Touchable
      key={key}
      disabled={busy}
      onPress={() => setPin((typed) => (typed + key).slice(0, PIN_DIGITS.max))}
      style={styles.key}
    >
      <Text type="title">{key}</Text>
    </Touchable>
  );
  const done = (): void => {
    setPin('');
    onDone(pin);
  };
  return (
    <Column gap="xs">
      {/* In the title's place, so that the last keys stay in view. It stays while she types, or they would move. */}
      {problem === undefined ? (
        <Heading centered>{title}</Heading>
      ) : (
        <Callout tone="danger" text={problem} spoken />
      )}
      <View role="img" aria-label={t('digitsTyped', { digits: pin.length })} style={styles.dots}>
        {Array.from({ length: Math.max(pin.length, PIN_DIGITS.min) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filled]} />
        ))}
      </View>
      {PIN_KEYS.map((keys) => (
        <Row key={keys[0]} gap="xs">
          {keys.map(digit)}
        </Row>
      ))}
      <Row gap="xs" style={styles.last}>
        <Touchable
          aria-label={t('deleteDigit')}
          onPress={() => setPin((typed) => typed.slice(0, -1))}
          style={styles.key}
        >
          <Glyph icon={Delete} size={SIZE.iconLarge} />
        </Touchable>
        {digit('0')}
        <Touchable
          aria-label={doneLabel}
          aria-busy={busy}
          disabled={!isReady}
          onPress={done}
          style={[styles.key, isReady && styles.filled]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={COLORS.accent} />
          ) : (
            <Glyph
              icon={Check}
              size={SIZE.iconLarge}
              color={isReady ? COLORS.onAccent : COLORS.quiet}
            />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  dot: {
    width: SIZE.iconSmall,
    height: SIZE.iconSmall,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.strongLine,
    borderColor: COLORS.accent,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  filled: { backgroundColor: COLORS.accent },
  last: { alignItems: 'stretch' },
});
