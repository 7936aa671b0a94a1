import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { dismissRecoveredPhoto, useIsPhotoRecovered } from '@/api/picking';
import { useIsLocked } from '@/api/pin';
import { dismissLost, useLostCount } from '@/api/unsent';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Camera } from '@/constants/rare-icons';
import { useT } from '@/i18n/translate';

/** Says what became of the things that she had not sent when the app was closed. */
export function AfterClosing(): ReactElement {
  const t = useT();
  const isOpen = !useIsLocked();
  const count = useLostCount();
  const isRecovered = useIsPhotoRecovered() && isOpen;
  useFocusEffect(
    useCallback(() => (isRecovered ? dismissRecoveredPhoto : undefined), [isRecovered]),
  );
  return (
    <>
      {isRecovered && <Callout tone="waiting" icon={Camera} text={t('photoRecovered')} spoken />}
      {isOpen && count > 0 && (
        <Callout tone="waiting" text={t('lostAtClosing', { count })} spoken>
          <Button look="outline" label={t('close')} onPress={dismissLost} />
        </Callout>
      )}
    </>
  );
}
