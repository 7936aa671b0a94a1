import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Check } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { scalable } from '@/device/platform';

import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { CurrentForm } from '../forms/form-status';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  pictureOf(option: Value): ReactNode;
  chosen: readonly (Value | undefined)[];
  onPress(option: Value): void;
  /** She chooses one of them, and not several. */
  single?: boolean;
}

/** With `option` added or taken away, in the order of `options`. */
export function toggled<Value>(options: readonly Value[], chosen: Value[], option: Value): Value[] {
  return options.filter((each) => chosen.includes(each) !== (each === option));
}

/** Choices that she knows by their pictures, two to a row. */
export function Tiles<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, labelOf, pictureOf, chosen, onPress, single } = props;
  const { isSending } = use(CurrentForm);
  return (
    <Row wrap role={single ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = chosen.includes(option);
        return (
          <Touchable
            key={option}
            role={single ? 'radio' : 'checkbox'}
            aria-checked={isChosen}
            disabled={isSending}
            onPress={() => onPress(option)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            {pictureOf(option)}
            <Text type="label" centered color={isChosen ? COLORS.accent : COLORS.text}>
              {labelOf(option)}
            </Text>
            {isChosen && (
              <View style={styles.tick}>
                <Glyph icon={Check} color={COLORS.onAccent} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: scalable(SIZE.tile),
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.strongLine,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  chosen: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSoft },
  tick: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.accent,
  },
});
