import { type ReactElement, useState } from 'react';

import { forgetPicking, type PhotoTarget, pickPhotoFor } from '@/api/picking';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Dialog } from '@/components/basics/dialog';
import { Text } from '@/components/basics/text';
import { Camera, Images } from '@/constants/icons';
import type { PhotoSource } from '@/device/shrinking';
import { useT } from '@/i18n/translate';
import { MAX_ATTACHMENTS } from '@contract/limits';

import { InterruptedPhoto } from './interrupted-photo';

interface Props {
  target: PhotoTarget;
  /** How many of hers the ticket has, sent or not. */
  count: number;
  onPicked(base64: string): void;
}

export function AddPhoto({ target, count, onPicked }: Props): ReactElement {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const close = (): void => {
    // An old browser does not say that she has left its picker.
    forgetPicking();
    setAsking(false);
  };
  const pick = (source: PhotoSource) => (): void => {
    setFailed(false);
    // The dialog stays until then: iOS shows no picker while a dialog is closing.
    void pickPhotoFor(target, source)
      .then(
        (base64) => base64 && onPicked(base64),
        () => setFailed(true),
      )
      .finally(close);
  };
  if (count >= MAX_ATTACHMENTS.photo)
    return <Callout tone="plain" text={t('errorTOO_MANY_PHOTOS')} />;
  return (
    <>
      <InterruptedPhoto />
      {hasFailed && <Callout tone="danger" text={t('photoFailed')} spoken />}
      <Button look="outline" icon={Camera} label={t('addPhoto')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('addPhoto')}
          onClose={close}
          buttons={
            <>
              <Button icon={Camera} label={t('takePhoto')} onPress={pick('camera')} />
              <Button
                look="outline"
                icon={Images}
                label={t('choosePhoto')}
                onPress={pick('gallery')}
              />
              <Button look="link" label={t('close')} onPress={close} />
            </>
          }
        >
          <Text>{t('photoNote', { max: MAX_ATTACHMENTS.photo })}</Text>
        </Dialog>
      )}
    </>
  );
}
