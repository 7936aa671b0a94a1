import { focusManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { play } from '@/device/voice';
import { useSoundTurn } from '@/session/sound';
import type { Failure } from '@/types/remote';
import type { Media } from '@/types/support';

import { toApiError } from './errors';

/** A recording, or the way to fetch it. */
export type SoundSource = Media | ((signal: AbortSignal) => Promise<Media>);

interface Progress {
  /** Undefined while it is silent. */
  position?: number;
  isLoading?: boolean;
  error?: Failure;
  /** This phone does not know its format. */
  cannotPlay?: boolean;
}

export function usePlayer(source: SoundSource): Progress & { start(): void; stop(): void } {
  const turn = useSoundTurn();
  const [progress, setProgress] = useState<Progress>({});
  const fetched = useRef<Media>(undefined);

  async function start(): Promise<void> {
    const signal = turn.begin();
    const onOver = (listener: () => void): void => signal.addEventListener('abort', listener);
    function finish(outcome: Progress): void {
      if (signal.aborted) return;
      turn.end();
      setProgress(outcome);
    }
    onOver(() => setProgress({}));
    // Back from the camera, which does not lock Support, a phone would play on by itself.
    onOver(focusManager.subscribe((isInFront) => isInFront || turn.end()));
    setProgress({ isLoading: true });
    try {
      const sound =
        typeof source === 'function' ? (fetched.current ??= await source(signal)) : source;
      if (signal.aborted) return;
      setProgress({ position: 0 });
      onOver(
        play(sound, {
          onProgress: (position) => setProgress({ position }),
          onEnd: (cannotPlay) => finish({ cannotPlay }),
        }),
      );
    } catch (error) {
      finish({ error: toApiError(error) });
    }
  }

  return { ...progress, start: () => void start(), stop: turn.end };
}
