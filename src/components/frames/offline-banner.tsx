import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { WifiOff } from '@/constants/icons';
import { SIZE, SPACE, TONES } from '@/constants/theme';
import { announce } from '@/device/platform';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';

import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';

export function OfflineBanner(): ReactElement | null {
  const t = useT();
  const [isOnline, isFocused] = [useOnline(), useIsFocused()];
  const text = t('offlineBanner');
  // aria-live does nothing on iOS.
  useEffect(() => {
    if (!isOnline && isFocused) announce(text);
  }, [isOnline, isFocused, text]);
  if (isOnline) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Glyph icon={WifiOff} color={TONES.waiting.ink} size={SIZE.iconSmall} />
      <Text type="label" color={TONES.waiting.ink}>
        {text}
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
