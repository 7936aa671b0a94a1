import { type ReactElement, use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NO_CODE } from '@/constants/countries';
import { SIZE } from '@/constants/theme';
import { scalable } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Row } from '../basics/layout';
import { CurrentCharity } from '../frames/current-charity';
import { Revealed } from '../frames/reveal';
import { CountryPicker } from './country-picker';
import { FieldFrame } from './field-frame';
import { Input } from './input';
import { LengthQuestion } from './length-question';
import { countryOf, isWhole, type PhoneEntry, toEntry, toNumber } from './phone-entry';
import { type Bound, useBoundField } from './use-bound-field';

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  /** The calling code while it is empty. Left out, it is the charity's. */
  firstCode?: string;
}

/** A country and a number. The form holds them as one, with its +. */
export function PhoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const t = useT();
  const localCode = use(CurrentCharity)?.callingCode ?? NO_CODE;
  const { label, firstCode = localCode } = props;
  const { ref, value, onChange, onBlur, problem } = useBoundField(props);
  const [edited, setEdited] = useState<PhoneEntry>();
  const [returns, setReturns] = useState(0);
  // The form may have been given another number since she typed.
  const isHers = edited !== undefined && toNumber(edited) === value;
  const entry = isHers ? edited : toEntry(value, value ? localCode : firstCode);
  const parted = isWhole(entry) ? toEntry(value, localCode) : entry;
  const { code } = parted;
  const country = countryOf(code);

  const edit = (next: PhoneEntry): void => {
    setEdited(next);
    if (toNumber(next) !== value) onChange(toNumber(next));
  };
  // With its +, the text would overrule the country that she has just picked.
  const pick = (picked: string): void =>
    edit({ code: picked, text: picked === NO_CODE ? parted.text : parted.text.replace('+', '') });
  const hint = country && t('countryHint', { country: t(country.name), code });
  const needsNoPlus = code !== NO_CODE && value !== '';
  return (
    <Revealed on={returns}>
      <FieldFrame
        label={label}
        hint={code === NO_CODE ? t('phoneHint') : hint}
        problem={problem && needsNoPlus ? t('notWholeNumber') : problem}
      >
        <Row wrap>
          <CountryPicker code={code} localCode={localCode} onChange={pick} />
          <Input
            ref={ref}
            aria-label={label}
            inputMode="tel"
            autoComplete="off"
            value={entry.text}
            problem={problem}
            onChangeText={(text) => edit({ code: entry.code, text })}
            onBlur={() => {
              // Only now, since text that changes under her fingers loses the cursor.
              if (isHers) setEdited(parted);
              onBlur();
            }}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: scalable(SIZE.textColumn) }}
          />
        </Row>
        {isHers && <LengthQuestion number={value} onChangeWanted={() => setReturns(returns + 1)} />}
      </FieldFrame>
    </Revealed>
  );
}
