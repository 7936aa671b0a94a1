import type { ReactElement } from 'react';

import { Award, CircleCheck, UserX } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { ScheduleItem } from '@contract/schedule';

import { Chip } from '../basics/chip';

/** An absence is never shown: whoever reads her screen may think that she was there. */
export function AttendanceMark({
  attended,
  cannotCome,
}: Pick<ScheduleItem, 'attended' | 'cannotCome'>): ReactElement | null {
  const t = useT();
  if (attended) return <Chip icon={CircleCheck} tone="good" label={t('attended')} />;
  return cannotCome ? <Chip icon={UserX} tone="waiting" label={t('cannotCome')} /> : null;
}

export function CompletedChip(): ReactElement {
  return <Chip icon={Award} tone="good" label={useT()('completed')} />;
}
