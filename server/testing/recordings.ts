export { sampleRecording } from '../main/demo/sample-recording';

/** How the recordings of Chromium, and of a phone, begin. */
export const RECORDING_STARTS = {
  'audio/webm': Buffer.from(
    '1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102',
    'hex',
  ),
  'audio/mp4': Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom'),
};
