import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { getLock, onLockChange } from './support-lock';

let current: AbortController | undefined;

interface SoundTurn {
  /** Ends whatever else is playing or recording. The signal says when this turn is over. */
  begin(): AbortSignal;
  end(): void;
}

/** One thing plays or records at a time. A lock, a quick exit or leaving the screen ends it at once. */
export function useSoundTurn(): SoundTurn {
  const own = useRef<AbortController>(undefined);
  const end = useCallback(() => own.current?.abort(), []);
  useFocusEffect(useCallback(() => end, [end]));
  function begin(): AbortSignal {
    current?.abort();
    current = own.current = new AbortController();
    current.signal.addEventListener('abort', onLockChange(end));
    return current.signal;
  }
  return { begin, end };
}

let remindedInRound: number | undefined;

/** That others may hear. Again each time that she comes back, since she may no longer be alone. */
export function needsReminder(): boolean {
  return remindedInRound !== getLock().round;
}

export function noteReminded(): void {
  remindedInRound = getLock().round;
}
