import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, ScrollView, StyleSheet } from 'react-native';

import { ART } from '@/constants/categories';
import { RotateCw, Send, Trash } from '@/constants/icons';
import { PHOTO } from '@/constants/support';
import { COLORS, RADIUS } from '@/constants/theme';
import { shapeOf } from '@/device/platform';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { Button, WriteButton } from '../basics/button';
import { ErrorCallout } from '../basics/callout';
import { Column, Row } from '../basics/layout';
import { Touchable } from '../basics/touchable';

function sourceOf(base64: string): { uri: string } {
  return { uri: `data:image/jpeg;base64,${base64}` };
}

/** A tap enlarges it, and it then scrolls sideways. */
export function TicketPhoto({ base64 }: { base64: string }): ReactElement {
  const t = useT();
  const [isLarge, setLarge] = useState(false);
  return (
    <ScrollView horizontal contentContainerStyle={isLarge ? styles.large : styles.fitted}>
      <Touchable
        aria-label={t('enlargePhoto')}
        onPress={() => setLarge(!isLarge)}
        style={styles.fitted}
      >
        <Image
          accessibilityLabel={t('photo')}
          source={sourceOf(base64)}
          resizeMode="contain"
          style={styles.whole}
        />
      </Touchable>
    </ScrollView>
  );
}

interface Props {
  base64: string;
  /** While it is on its way, there is nothing to choose. */
  isSending?: boolean;
  error?: Failure;
  onRetry?(): void;
  onDiscard(): void;
}

/** A photo that staff do not have yet. */
export function UnsentPhotoRow({
  base64,
  isSending,
  error,
  onRetry,
  onDiscard,
}: Props): ReactElement {
  const t = useT();
  return (
    <Column gap="sm">
      <Row wrap gap="md">
        <Image accessibilityLabel={t('photo')} source={sourceOf(base64)} style={styles.small} />
        {isSending ? (
          <ActivityIndicator aria-label={t('loading')} color={COLORS.accent} />
        ) : (
          <Button look="link" icon={Trash} label={t('discard')} onPress={onDiscard} />
        )}
      </Row>
      <ErrorCallout error={error ?? null} />
      {!isSending && onRetry && (
        <WriteButton
          look="outline"
          icon={error ? RotateCw : Send}
          label={t(error ? 'tryAgain' : 'send')}
          onPress={onRetry}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fitted: { width: '100%' },
  large: { width: PHOTO.enlargedWidth },
  whole: { width: '100%', ...shapeOf(PHOTO.shownRatio) },
  small: { width: ART.thumbnail.size, height: ART.thumbnail.size, borderRadius: RADIUS.sm },
});
