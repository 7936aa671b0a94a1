import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mic, Play, Square, Trash } from '@/constants/rare-icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { twoDigits } from '@/device/calendar';
import { useT } from '@/i18n/translate';
import { VOICE_NOTE } from '@contract/limits';

import { Glyph } from '../basics/glyph';
import { IconButton } from '../basics/icon-button';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';

function asClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;
}

function Track({ share, color }: { share: number; color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${Math.min(share, 1) * 100}%`, backgroundColor: color }} />
    </View>
  );
}

interface PlayerProps {
  /** Its length, if that is known. */
  seconds: number | undefined;
  /** Undefined while it is silent. */
  position: number | undefined;
  isLoading: boolean | undefined;
  onPlay(): void;
  onStop(): void;
}

export function VoicePlayer({
  seconds,
  position,
  isLoading,
  onPlay,
  onStop,
}: PlayerProps): ReactElement {
  const t = useT();
  const isOn = position !== undefined || isLoading;
  const time = position ?? seconds;
  return (
    <Row>
      <IconButton
        look="main"
        icon={isOn ? Square : Play}
        label={t(isOn ? 'stop' : 'listen')}
        busy={isLoading}
        onPress={isOn ? onStop : onPlay}
      />
      <Column gap="xs" style={styles.middle}>
        <Track share={position && seconds ? position / seconds : 0} color={COLORS.accent} />
        <Text type="small" color={COLORS.quiet}>
          {time === undefined ? t('voiceNote') : `${t('voiceNote')} · ${asClock(time)}`}
        </Text>
      </Column>
    </Row>
  );
}

interface RecorderProps {
  seconds: number;
  stop(): void;
  discard(): void;
}

/** Takes the composer's place while she speaks. Stop is where the microphone was. */
export function RecorderBar({ seconds, stop, discard }: RecorderProps): ReactElement {
  const t = useT();
  return (
    <Row>
      <IconButton icon={Trash} label={t('discard')} onPress={discard} />
      <Column gap="xs" style={styles.middle}>
        <Row gap="xs">
          <Glyph icon={Mic} color={COLORS.danger} size={SIZE.iconSmall} />
          <Text type="label" color={COLORS.danger}>
            {`${t('recording')} ${asClock(seconds)}`}
          </Text>
        </Row>
        <Track share={seconds / VOICE_NOTE.seconds} color={COLORS.danger} />
      </Column>
      <IconButton look="danger" icon={Square} label={t('stop')} onPress={stop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, paddingVertical: SPACE.xxs },
  track: {
    flexDirection: 'row',
    height: SIZE.bar,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.onAccentQuiet,
  },
});
