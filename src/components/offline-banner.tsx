import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WifiOff } from '@/constants/icons';
import { SIZE, SPACE, TONES } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';

import { Glyph } from './glyph';
import { Row } from './layout';
import { Text } from './text';

export function OfflineBanner(): ReactElement | null {
  const t = useT();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Glyph icon={WifiOff} color={TONES.waiting.ink} size={SIZE.iconSmall} />
      <Text type="label" color={TONES.waiting.ink}>
        {t('offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: TONES.waiting.fill,
  },
});
