import type { ReactElement } from 'react';

import { useT } from '@/i18n/translate';

import { Button, WriteButton } from './button';
import { Dialog, type DialogProps } from './dialog';

export interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  closeLabel?: string;
  onConfirm(): void;
  destructive?: boolean;
  /** For an action on the phone alone. */
  worksOffline?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, confirmLabel, closeLabel, onConfirm, onClose, revision, children } = props;
  const { destructive, worksOffline } = props;
  const t = useT();
  const Confirm = worksOffline ? Button : WriteButton;
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      {...{ title, onClose, revision }}
      buttons={
        <>
          <Confirm look={destructive ? 'danger' : 'main'} label={confirmLabel} onPress={confirm} />
          <Button look="outline" label={closeLabel ?? t('goBack')} onPress={onClose} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
