import { type ReactElement, type ReactNode, useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';

interface Props extends Omit<ConfirmDialogProps, 'onConfirm' | 'onClose'> {
  /** Draws what she taps, and is given the way to open the dialog. */
  trigger(ask: () => void): ReactNode;
  onConfirm(askAgain: () => void): void;
}

/** An action that she is asked about first. Its children are the dialog's text. */
export function ConfirmedAction({ trigger, onConfirm, ...dialog }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const ask = (): void => setAsking(true);
  return (
    <>
      {trigger(ask)}
      {isAsking && (
        <ConfirmDialog
          {...dialog}
          onConfirm={() => onConfirm(ask)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
