import { type ReactElement, useState } from 'react';

import { Phone, TriangleAlert } from '@/constants/icons';
import { openOutside } from '@/device/platform';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Callout } from '../basics/callout';
import { Text } from '../basics/text';

export function DangerCallout({ number }: { number: string | undefined }): ReactElement {
  const t = useT();
  // Neither a phone nor a browser says for sure whether a dialler opened.
  const [wasTapped, setTapped] = useState(false);
  const call = (): void => {
    setTapped(true);
    openOutside(`tel:${number?.replace(/[ -]/g, '')}`);
  };
  return (
    <Callout tone="danger" icon={TriangleAlert} text={t('dangerNotice')} spoken>
      {number && <Button look="danger" icon={Phone} label={t('call', { number })} onPress={call} />}
      {number && wasTapped && <Text selectable>{t('dialYourself', { number })}</Text>}
    </Callout>
  );
}
