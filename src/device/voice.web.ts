import { VOICE } from '@/constants/support';
import { VOICE_TICK_MS } from '@/constants/timing';
import type { Media, PlayListener, Recording } from '@/types/support';
import { VOICE_NOTE } from '@contract/limits';

import { toBase64 } from './base64';

/** A browser keeps no copy. */
export function emptyVoiceCache(): void {}

function record(microphone: MediaStream, turnOff: () => void): Recording {
  const recorder = new MediaRecorder(microphone, {
    mimeType: VOICE.webTypes.find((type) => MediaRecorder.isTypeSupported(type)),
    audioBitsPerSecond: VOICE_NOTE.bitsPerSecond,
  });
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(VOICE_TICK_MS);
  return {
    // It also stops by itself if the microphone is taken away, as for a call.
    isFull: () =>
      recorder.state === 'inactive' ||
      parts.reduce((bytes, { size }) => bytes + size, 0) > VOICE_NOTE.bytes * VOICE.fullShare,
    async stop() {
      if (recorder.state !== 'inactive') recorder.stop();
      turnOff();
      await stopped;
      const [type = ''] = (parts.find(({ size }) => size > 0)?.type ?? '').split(';');
      return { base64: toBase64(await new Blob(parts).arrayBuffer()), type };
    },
  };
}

/** Fails if the microphone is refused, or the browser cannot record. */
export async function startRecording(): Promise<Recording> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const turnOff = (): void => microphone.getTracks().forEach((track) => track.stop());
  try {
    return record(microphone, turnOff);
  } catch (error) {
    turnOff();
    throw error;
  }
}

/** Gives the way to stop it, which must also be called after its end. */
export function play({ base64, type }: Media, { onProgress, onEnd }: PlayListener): () => void {
  const audio = new Audio(`data:${type};base64,${base64}`);
  audio.ontimeupdate = () => onProgress(audio.currentTime);
  // It is paused at its end, and also by a call or a headset.
  audio.onpause = () => onEnd(false);
  audio.onerror = () => onEnd(true);
  // Safari may refuse one that had to be fetched after her tap. Her next tap then plays it.
  audio.play().catch(({ name }: DOMException) => onEnd(name === 'NotSupportedError'));
  return () => {
    audio.ontimeupdate = audio.onpause = audio.onerror = null;
    audio.pause();
    // Or the phone would keep a play button for it on its lock screen.
    audio.removeAttribute('src');
    audio.load();
  };
}
