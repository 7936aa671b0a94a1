import type { ReactElement } from 'react';

import { Phone, TriangleAlert } from '@/constants/icons';
import { openOutside } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from './button';
import { Callout } from './callout';

export function DangerCallout({ number }: { number: string | undefined }): ReactElement {
  const t = useT();
  return (
    <Callout tone="danger" icon={TriangleAlert} text={t('dangerNotice')} spoken>
      {number && (
        <Button
          look="danger"
          icon={Phone}
          label={t('call', { number })}
          onPress={() => openOutside(`tel:${number.replace(/[ -]/g, '')}`)}
        />
      )}
    </Callout>
  );
}
