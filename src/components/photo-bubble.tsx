import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { ART } from '@/constants/categories';
import { RotateCw, Trash } from '@/constants/icons';
import { PHOTO } from '@/constants/support';
import { COLORS, RADIUS } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { Button, WriteButton } from './button';
import { ErrorCallout } from './callout';
import { Column, Row } from './layout';

export function TicketPhoto({
  base64,
  isSmall,
}: {
  base64: string;
  isSmall?: boolean;
}): ReactElement {
  const source = { uri: `data:image/jpeg;base64,${base64}` };
  return (
    <Image
      accessibilityLabel={useT()('photo')}
      source={source}
      resizeMode={isSmall ? 'cover' : 'contain'}
      style={isSmall ? styles.small : styles.whole}
    />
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
        <TicketPhoto base64={base64} isSmall />
        {isSending ? (
          <ActivityIndicator aria-label={t('loading')} color={COLORS.accent} />
        ) : (
          <Button look="link" icon={Trash} label={t('discard')} onPress={onDiscard} />
        )}
      </Row>
      <ErrorCallout error={error ?? null} />
      {error && onRetry && (
        <WriteButton look="outline" icon={RotateCw} label={t('tryAgain')} onPress={onRetry} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%', aspectRatio: PHOTO.shownRatio },
  small: { width: ART.thumbnail.size, height: ART.thumbnail.size, borderRadius: RADIUS.sm },
});
