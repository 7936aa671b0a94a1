import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Phone, TriangleAlert } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { openOutside, scalable } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Callout } from '../basics/callout';
import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

interface Props {
  number: string | undefined;
}

/** Neither a phone nor a browser says for sure whether a dialler opened, so `advice` follows a tap. */
function useCall(number: string | undefined): { call(): void; advice: ReactElement | null } {
  const t = useT();
  const [wasTapped, setTapped] = useState(false);
  return {
    call() {
      setTapped(true);
      openOutside(`tel:${number?.replace(/[ -]/g, '')}`);
    },
    advice: number && wasTapped ? <Text selectable>{t('dialYourself', { number })}</Text> : null,
  };
}

export function DangerCallout({ number }: Props): ReactElement {
  const t = useT();
  const { call, advice } = useCall(number);
  return (
    <Callout tone="danger" icon={TriangleAlert} text={t('dangerNotice')} spoken>
      {number && <Button look="danger" icon={Phone} label={t('call', { number })} onPress={call} />}
      {advice}
    </Callout>
  );
}

/** The same in one row, to stay over a thread. */
export function DangerBar({ number }: Props): ReactElement {
  const t = useT();
  const { call, advice } = useCall(number);
  return (
    <Row wrap gap="xs" style={styles.bar}>
      <Text type="label" role="alert" color={TONES.danger.ink} style={styles.sentence}>
        {t('dangerNotice')}
      </Text>
      {number && (
        <Touchable aria-label={t('call', { number })} onPress={call} style={styles.call}>
          <Glyph icon={Phone} color={COLORS.onAccent} />
          <Text type="strong" color={COLORS.onAccent}>
            {number}
          </Text>
        </Touchable>
      )}
      {advice}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    backgroundColor: TONES.danger.fill,
  },
  sentence: { flexGrow: 1, flexBasis: scalable(SIZE.textColumn) },
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.danger,
  },
});
