import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PRIVATE_TYPING } from '@/constants/fields';
import { Mic, Send } from '@/constants/rare-icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { INPUT_GROWS_BY_ITSELF } from '@/device/platform';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';

import { IconButton } from '../basics/icon-button';
import { Row } from '../basics/layout';
import { TapGuard } from '../basics/tap-guard';
import { Text } from '../basics/text';
import { Input } from '../forms/input';

interface Props {
  text: string;
  problem: string | undefined;
  isSending: boolean;
  onChange(text: string): void;
  onSend(): void;
  onRecord(): void;
  phraseButton: ReactNode;
  photoButton: ReactNode;
}

/** One row, as in any chat: once she types, Send takes the microphone's place. */
export function Composer(props: Props): ReactElement {
  const { text, problem, isSending, onChange, onSend, onRecord, phraseButton, photoButton } = props;
  const t = useT();
  const isOnline = useOnline();
  const [textHeight, setTextHeight] = useState<number>();
  const hasText = text !== '';
  const growing = !INPUT_GROWS_BY_ITSELF && { rows: 1 };
  const note = problem ?? (isOnline ? undefined : t('needsConnection'));
  return (
    <>
      {note && (
        <Text
          type="label"
          role={problem ? 'alert' : undefined}
          color={problem ? COLORS.danger : COLORS.quiet}
          centered
        >
          {note}
        </Text>
      )}
      <Row gap="xxs" style={styles.row}>
        {phraseButton}
        <Input
          {...PRIVATE_TYPING}
          {...growing}
          multiline
          aria-label={t('yourReply')}
          placeholder={t('yourReply')}
          placeholderTextColor={COLORS.quiet}
          value={text}
          problem={problem}
          onChangeText={onChange}
          onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
          style={[styles.input, growing && hasText && { height: textHeight }]}
        />
        {!hasText && photoButton}
        {hasText ? (
          <IconButton
            look="main"
            icon={Send}
            label={t('send')}
            disabled={!isOnline}
            busy={isSending}
            onPress={onSend}
          />
        ) : (
          <TapGuard>
            <IconButton look="main" icon={Mic} label={t('recordVoice')} onPress={onRecord} />
          </TapGuard>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: SIZE.touch,
    maxHeight: SIZE.composer,
    marginRight: SPACE.xxs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
  },
});
