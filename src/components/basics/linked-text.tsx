import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { COLORS } from '@/constants/theme';
import { openOutside } from '@/device/platform';

import { typeStyle } from './text';
import { withAddresses } from './web-addresses';

/** What staff wrote, with its web addresses ready to tap. */
export function LinkedText({ children }: { children: string }): ReactElement {
  return (
    <NativeText selectable style={[typeStyle('body', children), styles.text]}>
      {withAddresses(children).map(({ text, url }, index) =>
        url ? (
          <NativeText key={index} role="link" onPress={() => openOutside(url)} style={styles.link}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { color: COLORS.text, maxWidth: '100%' },
  link: { color: COLORS.accent, textDecorationLine: 'underline' },
});
