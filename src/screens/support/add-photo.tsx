import { type ReactElement, useState } from 'react';

import { forgetPicking, type PhotoTarget, pickPhotoFor } from '@/api/picking';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Dialog } from '@/components/basics/dialog';
import { IconButton } from '@/components/basics/icon-button';
import { Text } from '@/components/basics/text';
import { Camera, Images } from '@/constants/rare-icons';
import type { PhotoSource } from '@/device/shrinking';
import { useT } from '@/i18n/translate';
import { MAX_ATTACHMENTS } from '@contract/limits';

interface Props {
  target: PhotoTarget;
  /** How many of hers the ticket has, sent or not. */
  count: number;
}

/** A form has a button with words, and a thread's composer only the camera. */
export function AddPhoto({ target, count }: Props): ReactElement {
  const t = useT();
  const [state, setState] = useState<'closed' | 'asking' | 'failed'>('closed');
  const close = (): void => {
    // An old browser does not say that she has left its picker.
    forgetPicking();
    setState('closed');
  };
  // The dialog stays until then: iOS shows no picker while a dialog is closing.
  const pick = (source: PhotoSource) => (): void =>
    void pickPhotoFor(target, source).then(close, () => setState('failed'));
  const hasRoom = count < MAX_ATTACHMENTS.photo;
  const trigger = { icon: Camera, label: t('addPhoto'), onPress: () => setState('asking') };
  return (
    <>
      {target.isDraft ? <Button look="outline" {...trigger} /> : <IconButton {...trigger} />}
      {state !== 'closed' && (
        <Dialog
          title={t('addPhoto')}
          onClose={close}
          buttons={
            <>
              {hasRoom && (
                <>
                  <Button icon={Camera} label={t('takePhoto')} onPress={pick('camera')} />
                  <Button
                    look="outline"
                    icon={Images}
                    label={t('choosePhoto')}
                    onPress={pick('gallery')}
                  />
                </>
              )}
              <Button look="link" label={t('close')} onPress={close} />
            </>
          }
        >
          {state === 'failed' ? (
            <Callout tone="danger" text={t('photoFailed')} spoken />
          ) : (
            <Text>
              {hasRoom ? t('photoNote', { max: MAX_ATTACHMENTS.photo }) : t('errorTOO_MANY_PHOTOS')}
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
