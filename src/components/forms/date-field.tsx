import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { COLORS } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { PlainDate } from '@contract/dates';
import { plainCharacters } from '@contract/fields';

import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { FieldFrame } from './field-frame';
import { Input } from './input';
import { type Bound, useBoundField } from './use-bound-field';

const PARTS = ['day', 'month', 'year'] as const;

export type DateParts = Record<(typeof PARTS)[number], string>;

export function toDateParts(date: PlainDate | null | undefined): DateParts {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { day, month, year };
}

export function fromDateParts({ day, month, year }: DateParts): string {
  if (day + month + year === '') return '';
  return [year, month, day].map((part) => plainCharacters(part).padStart(2, '0')).join('-');
}

/** Three number boxes: quicker than a calendar for a birthday, and the same on every platform. */
export function DateField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { label } = props;
  const t = useT();
  const { ref, value, onChange, problem } = useBoundField(props);
  const parts: DateParts = value;
  return (
    <FieldFrame label={label} hint={t('dateHint')} problem={problem}>
      <Row role="group" aria-label={label} style={{ alignItems: 'flex-end' }}>
        {PARTS.map((part) => (
          <Column key={part} gap="xxs" style={{ flex: part === 'year' ? 3 : 2 }}>
            <Text type="label" color={COLORS.quiet}>
              {t(part)}
            </Text>
            <Input
              ref={part === 'day' ? ref : undefined}
              aria-label={t(part)}
              inputMode="numeric"
              autoComplete="off"
              value={parts[part]}
              problem={problem}
              onChangeText={(typed) => onChange({ ...parts, [part]: typed })}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
