import { type ReactElement, use, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COUNTRIES, NO_CODE } from '@/constants/countries';
import { ChevronDown } from '@/constants/icons';
import { Globe } from '@/constants/rare-icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Dialog } from '../basics/dialog';
import { Glyph } from '../basics/glyph';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Choices } from './choices';
import { CurrentForm } from './form-status';
import { countryOf } from './phone-entry';

interface Props {
  code: string;
  /** It is offered even if its country is not listed. */
  localCode: string;
  onChange(code: string): void;
}

/** Shows a calling code, and opens the list of countries. */
export function CountryPicker({ code, localCode, onChange }: Props): ReactElement {
  const t = useT();
  const { isSending } = use(CurrentForm);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const listed: string[] = COUNTRIES.map((country) => country.code);
  const codes = [...new Set([localCode, ...listed])].filter((each) => each !== NO_CODE);
  const labelOf = (option: string): string => {
    if (option === NO_CODE) return t('countryOther');
    const country = countryOf(option);
    return country ? `${t(country.name)} ${option}` : option;
  };
  return (
    <>
      <Touchable
        aria-label={`${t('country')}: ${labelOf(code)}`}
        disabled={isSending}
        onPress={() => setOpen(true)}
        style={[styles.picker, isSending && styles.locked]}
      >
        {code === NO_CODE ? (
          <Glyph icon={Globe} />
        ) : (
          <Text type="strong" color={COLORS.accent}>
            {code}
          </Text>
        )}
        <Glyph icon={ChevronDown} size={SIZE.iconSmall} />
      </Touchable>
      {isOpen && (
        <Dialog title={t('country')} onClose={close}>
          <Choices
            label={t('country')}
            options={[...codes, NO_CODE]}
            labelOf={labelOf}
            value={code}
            onChange={(chosen) => {
              close();
              onChange(chosen);
            }}
            stacked
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.line,
    borderColor: COLORS.fieldLine,
    backgroundColor: COLORS.card,
  },
  locked: { backgroundColor: COLORS.disabled },
});
