import type { ReactElement } from 'react';

import { API_URL } from '@/constants/app';
import { CalendarPlus } from '@/constants/icons';
import { openOutside } from '@/device/platform';
import { useLanguage, useT } from '@/i18n/translate';

import { WriteButton } from '../basics/button';

/** The browser fetches an .ics file, and offers it to her calendar. */
export function CalendarButton({ path }: { path: string }): ReactElement {
  const t = useT();
  const url = `${API_URL}${path}/calendar?language=${useLanguage()}`;
  return (
    <WriteButton
      look="outline"
      icon={CalendarPlus}
      label={t('addToCalendar')}
      onPress={() => openOutside(url)}
    />
  );
}
