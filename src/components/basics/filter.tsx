import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChevronDown } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Choices, type ChoicesProps } from '../forms/choices';
import { Dialog } from './dialog';
import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

/** Its first option is the one that filters nothing out. With no value, it shows its label. */
export function Filter<Value extends string>(props: ChoicesProps<Value>): ReactElement {
  const { label, labelOf, options, value, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const choose = (option: Value): void => {
    close();
    onChange(option);
  };
  return (
    <>
      <Touchable
        aria-label={value ? `${label}: ${labelOf(value)}` : label}
        onPress={() => setOpen(true)}
        style={[styles.filter, value !== undefined && value !== options[0] && styles.active]}
      >
        <Text type="label" color={COLORS.accent}>
          {value ? labelOf(value) : label}
        </Text>
        <Glyph icon={ChevronDown} size={SIZE.iconSmall} />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={close}>
          <Choices {...props} onChange={choose} stacked />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  active: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSoft },
});
