import { type ReactElement, type Ref, use } from 'react';
import { StyleSheet, type View } from 'react-native';

import type { Tint } from '@/constants/categories';
import { Check, type Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { SmallPicture } from '../programme/category-art';
import { CurrentForm } from './form-status';

export interface ChoicesProps<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf(option: NoInfer<Value>): string;
  pictureOf?(option: NoInfer<Value>): { icon: Icon; tint: Tint };
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
  stacked?: boolean;
  firstRef?: Ref<View>;
}

export function Choices<Value extends string>(props: ChoicesProps<Value>): ReactElement {
  const { label, options, labelOf, pictureOf, value, onChange, stacked, firstRef } = props;
  const disabled = use(CurrentForm).isSending || props.disabled;
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isChosen = option === value;
        const ink = isChosen ? COLORS.accent : COLORS.text;
        const picture = pictureOf?.(option);
        return (
          <Touchable
            key={option}
            ref={index === 0 ? firstRef : undefined}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[
              styles.choice,
              stacked && styles.stacked,
              picture && styles.pictured,
              disabled && styles.disabled,
              isChosen && styles.chosen,
            ]}
          >
            {picture && <SmallPicture {...picture} />}
            {isChosen && <Glyph icon={Check} size={SIZE.iconSmall} />}
            <Text type={isChosen ? 'strong' : 'body'} color={disabled ? COLORS.quiet : ink}>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.line,
    borderColor: COLORS.fieldLine,
    backgroundColor: COLORS.card,
  },
  stacked: { width: '100%' },
  pictured: { width: '100%', justifyContent: 'flex-start', gap: SPACE.sm },
  disabled: { borderColor: COLORS.disabled, backgroundColor: COLORS.disabled },
  chosen: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSoft },
});
