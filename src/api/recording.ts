import { useRef, useState } from 'react';

import { VOICE_TICK_MS } from '@/constants/timing';
import { ASKING_LEAVES_APP } from '@/device/platform';
import { startRecording } from '@/device/voice';
import { useSoundTurn } from '@/session/sound';
import { withoutLocking } from '@/session/support-lock';
import { MAX_ATTACHMENTS, VOICE_NOTE } from '@contract/limits';

import { hold } from './outbox';

interface Recorder {
  /** Undefined while it is not recording. */
  seconds: number | undefined;
  problem: 'microphoneRefused' | 'recordingFailed' | 'errorTOO_MANY_VOICE_NOTES' | undefined;
  start(): void;
  stop(): void;
  discard(): void;
}

/** For a ticket or draft that has `count` voice notes of hers. However it is stopped, the note is held, and not sent. */
export function useRecorder(id: string, count: number): Recorder {
  const turn = useSoundTurn();
  const [seconds, setSeconds] = useState<number>();
  const [problem, setProblem] = useState<Recorder['problem']>();
  const isWanted = useRef(true);

  async function record(): Promise<void> {
    if (count >= MAX_ATTACHMENTS.voice) return setProblem('errorTOO_MANY_VOICE_NOTES');
    setProblem(undefined);
    const signal = turn.begin();
    const starting = ASKING_LEAVES_APP ? withoutLocking(startRecording) : startRecording();
    const recording = await starting.catch(() => undefined);
    if (!recording) return setProblem('microphoneRefused');
    // She left, or tapped again, while the phone was asking.
    if (signal.aborted) return void recording.stop().catch(() => undefined);

    const startedAt = Date.now();
    const elapsed = (): number => Math.min((Date.now() - startedAt) / 1000, VOICE_NOTE.seconds);
    isWanted.current = true;
    setSeconds(0);
    const timer = setInterval(() => {
      setSeconds(Math.floor(elapsed()));
      if (elapsed() === VOICE_NOTE.seconds || recording.isFull()) turn.end();
    }, VOICE_TICK_MS);
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    clearInterval(timer);

    const length = Math.max(1, Math.round(elapsed()));
    const sound = await recording.stop().catch(() => undefined);
    setSeconds(undefined);
    if (!isWanted.current) return;
    if (sound?.base64) hold(id, { ...sound, kind: 'voice', seconds: length });
    else setProblem('recordingFailed');
  }

  return {
    seconds,
    problem,
    start: () => void record(),
    stop: turn.end,
    discard() {
      isWanted.current = false;
      turn.end();
    },
  };
}
