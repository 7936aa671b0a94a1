import type { ReactElement } from 'react';

import { TONES } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import { meetingLines, meetingsOnlyIn, type Terms } from '@contract/listings';

import { Callout } from '../basics/callout';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';

function Side({
  label,
  terms,
  other,
  currency,
}: {
  label: string;
  terms: Terms;
  other: Terms;
  currency: string | undefined;
}): ReactElement | null {
  const format = useFormat();
  // Among several sessions, the day is needed to tell which one has another venue.
  const lines =
    terms.meetings.length === 1
      ? meetingLines(terms.meetings, format.span, other.meetings)
      : meetingLines(meetingsOnlyIn(terms.meetings, other.meetings), format.span);
  if (terms.fee !== other.fee) lines.unshift(format.fee(terms.fee, currency));
  if (lines.length === 0) return null;
  return (
    <Column gap="xxs">
      <Text type="label" color={TONES.waiting.ink}>
        {label}
      </Text>
      <Text>{lines.join('\n')}</Text>
    </Column>
  );
}

interface Props {
  before: Terms;
  now: Terms;
  currency: string | undefined;
}

/** Only what differs, with what holds now first. */
export function ChangedTerms({ before, now, currency }: Props): ReactElement {
  const t = useT();
  return (
    <Callout tone="waiting" text={t('errorCHANGED')} spoken>
      <Side label={t('now')} terms={now} other={before} currency={currency} />
      <Side label={t('before')} terms={before} other={now} currency={currency} />
    </Callout>
  );
}
