import { createContext } from 'react';

interface FormStatus {
  /** Its fields are locked meanwhile, since a change would not be sent. */
  isSending: boolean;
  tries: number;
}

export const CurrentForm = createContext<FormStatus>({ isSending: false, tries: 0 });
