import type { ReactElement } from 'react';

import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScheduleItem } from '@contract/schedule';

import { Callout } from '../basics/callout';
import { Text } from '../basics/text';
import { scheduleKey } from './schedule-card';

export function OverlapWarning({ clashes }: { clashes: ScheduleItem[] }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (clashes.length === 0) return null;
  return (
    <Callout tone="waiting" text={t('overlapWarning')}>
      {clashes.map((item) => (
        <Text key={scheduleKey(item)}>{`${item.title}\n${format.span(item)}`}</Text>
      ))}
    </Callout>
  );
}
