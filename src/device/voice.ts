import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { AUDIO_EXTENSIONS, VOICE } from '@/constants/support';
import { VOICE_TICK_MS } from '@/constants/timing';
import type { Media, PlayListener, Recording } from '@/types/support';
import { VOICE_NOTE } from '@contract/limits';

import { deleteCacheFolders } from './cache';

// AAC in MP4, which every browser plays. The library's own small preset is AMR on Android.
const AAC: RecordingOptions = {
  extension: '.m4a',
  sampleRate: VOICE.sampleRate,
  numberOfChannels: 1,
  bitRate: VOICE_NOTE.bitsPerSecond,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

export function emptyVoiceCache(): void {
  deleteCacheFolders(VOICE.cacheFolders);
}

/** An iPhone that may record plays through its earpiece. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** Fails if the microphone is refused. A phone records only to a file, which is gone once it is read. */
export async function startRecording(): Promise<Recording> {
  if (!(await requestRecordingPermissionsAsync()).granted)
    throw new Error('The microphone is not allowed.');
  await allowRecording(true);
  // Unlike its methods, the constructor wants the platform's own options beside the others.
  const recorder = new AudioModule.AudioRecorder({ ...AAC, ...Platform.select<object>(AAC) });
  function release(): void {
    const { uri } = recorder;
    recorder.release();
    if (uri) deleteFile(new File(uri));
    allowRecording(false).catch(() => undefined);
  }
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    release();
    throw error;
  }
  return {
    isFull: () => false,
    async stop() {
      try {
        await recorder.stop();
        return { base64: await new File(recorder.uri ?? '').base64(), type: VOICE.phoneType };
      } finally {
        release();
      }
    },
  };
}

/** Given bytes on iOS, the library would write a file of its own and never delete it. */
function fileToPlay({ base64, type }: Media): File | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const file = new File(Paths.cache, `${VOICE.playedFile}.${AUDIO_EXTENSIONS[type]}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file;
}

/** Gives the way to stop it, which must also be called after its end. */
export function play(sound: Media, { onProgress, onEnd }: PlayListener): () => void {
  const file = fileToPlay(sound);
  const uri = file?.uri ?? `data:${sound.type};base64,${sound.base64}`;
  const player = createAudioPlayer({ uri }, { updateInterval: VOICE_TICK_MS });
  const listener = player.addListener('playbackStatusUpdate', (status) =>
    status.error || status.didJustFinish
      ? onEnd(Boolean(status.error))
      : onProgress(status.currentTime),
  );
  let isStopped = false;
  allowRecording(false)
    .then(() => isStopped || player.play())
    .catch(() => onEnd(true));
  return () => {
    isStopped = true;
    listener.remove();
    player.pause();
    player.remove();
    player.release();
    if (file) deleteFile(file);
  };
}
