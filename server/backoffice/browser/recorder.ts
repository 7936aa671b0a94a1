// Records a voice note into a form's file field. Without script, staff choose a file there.

import { VOICE_NOTE } from '@contract/limits';

/** AAC first, since an iPhone may not play Opus. */
const TYPES = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm;codecs=opus', 'audio/mp4'];

const NO_MICROPHONE =
  'The microphone is not allowed, or there is none. Allow it for this site in the browser’s settings, or choose a file.';

export function startRecorder(box: HTMLElement): void {
  if (!navigator.mediaDevices || typeof MediaRecorder === 'undefined') return;
  const find = <Found extends Element>(selector: string): Found =>
    box.querySelector(selector) as Found;
  const [record, discard] = [
    find<HTMLElement>('[data-record]'),
    find<HTMLElement>('[data-discard]'),
  ];
  const [player, status] = [find<HTMLAudioElement>('[data-player]'), find('[role=status]')];
  // Looked for each time, since a field that was filled in is carried over from the page before.
  const fileField = (): HTMLInputElement => find('input[type=file]');
  const seconds = find<HTMLInputElement>('[name=seconds]');
  let recorder: MediaRecorder | undefined;
  let isAsking = false;

  function showFile(): void {
    const file = fileField().files?.[0];
    URL.revokeObjectURL(player.src);
    if (file) player.src = URL.createObjectURL(file);
    else player.pause();
    player.hidden = discard.hidden = !file;
    record.hidden = Boolean(file);
    record.textContent = 'Record';
    status.textContent = file ? 'Not sent yet. Listen to it, then press Send.' : '';
  }

  function keep(recording: Blob, length: number): void {
    const files = new DataTransfer();
    files.items.add(new File([recording], 'Recording', { type: recording.type }));
    fileField().files = files.files;
    seconds.value = String(length);
    showFile();
  }

  function start(stream: MediaStream): void {
    const mimeType = TYPES.find((type) => MediaRecorder.isTypeSupported(type));
    const own = new MediaRecorder(stream, {
      mimeType,
      audioBitsPerSecond: VOICE_NOTE.bitsPerSecond,
    });
    const startedAt = Date.now();
    const length = (): number => Math.round((Date.now() - startedAt) / 1000);
    const tick = (): void => {
      record.textContent = `Stop (${length()} of ${VOICE_NOTE.seconds} seconds)`;
      if (length() >= VOICE_NOTE.seconds || !box.isConnected) own.stop();
    };
    const timer = setInterval(tick, 250);
    own.ondataavailable = ({ data }) => {
      clearInterval(timer);
      for (const track of stream.getTracks()) track.stop();
      recorder = undefined;
      keep(data, length());
    };
    (recorder = own).start();
    status.textContent = 'Recording.';
    tick();
  }

  record.hidden = false;
  record.addEventListener('click', () => {
    if (recorder) return recorder.stop();
    if (isAsking) return;
    isAsking = true;
    void navigator.mediaDevices
      .getUserMedia({ audio: true })
      .then(start)
      .catch(() => (status.textContent = NO_MICROPHONE))
      .finally(() => (isAsking = false));
  });
  discard.addEventListener('click', () => {
    fileField().value = seconds.value = '';
    showFile();
  });
  box.addEventListener('change', () => {
    seconds.value = '';
    showFile();
  });
  // Or the reply would go without it.
  box.closest('form')?.addEventListener('submit', (event) => {
    if (!recorder) return;
    event.preventDefault();
    event.stopPropagation();
    recorder.stop();
  });
}
