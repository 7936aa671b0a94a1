import { type ReactElement, use } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Check, ExternalLink } from '@/constants/icons';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { openOutside } from '@/device/platform';

import { Button } from '../basics/button';
import { Glyph } from '../basics/glyph';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { FieldFrame } from './field-frame';
import { CurrentForm } from './form-status';
import { type Bound, useBoundField } from './use-bound-field';

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  /** What she agrees to. */
  documentLabel: string;
  documentUrl: string | undefined;
}

export function AgreementField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { label, documentLabel, documentUrl } = props;

  const { ref, value, onChange, problem } = useBoundField(props);
  const { isSending } = use(CurrentForm);
  return (
    <View>
      <FieldFrame problem={problem}>
        <Touchable
          ref={ref}
          role="checkbox"
          aria-checked={value}
          disabled={isSending}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          <View style={[styles.box, value && styles.ticked]}>
            {value && <Glyph icon={Check} color={COLORS.onAccent} size={SIZE.iconSmall} />}
          </View>
          <Text>{label}</Text>
        </Touchable>
      </FieldFrame>
      {documentUrl && (
        <View style={styles.document}>
          <Button
            look="link"
            icon={ExternalLink}
            label={documentLabel}
            onPress={() => openOutside(documentUrl)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.iconLarge,
    height: SIZE.iconLarge,
    borderRadius: SPACE.xs,
    borderWidth: SIZE.strongLine,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.card,
  },
  ticked: { backgroundColor: COLORS.accent },
  document: { alignItems: 'flex-start' },
});
