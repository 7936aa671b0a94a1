import { createContext } from 'react';

interface FormStatus {
  /** Its fields are locked meanwhile, since a change would not be sent. */
  isSending: boolean;
  tries: number;
}

export const CurrentForm = createContext<FormStatus>({ isSending: false, tries: 0 });

export type Hold = (send: () => void) => void;

/** Lets a field come between the form's button and the sending. Gives the way to let go. */
export const HoldSending = createContext<(hold: Hold) => () => void>(() => () => undefined);
