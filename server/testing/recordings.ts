/** A sound that any browser plays. Each `pitch` gives other bytes. */
export function sampleRecording(pitch = 440, seconds = 0.2) {
  const rate = 8000;
  const sound = Buffer.from(
    Array.from(
      { length: rate * seconds },
      (_, n) => 128 + 60 * Math.sin((2 * Math.PI * pitch * n) / rate),
    ),
  );
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + sound.length, 4);
  [16, 0x10001, rate, rate, 0x80001].forEach((value, n) => header.writeUInt32LE(value, 16 + 4 * n));
  header.writeUInt32LE(sound.length, 40);
  return Buffer.concat([header, sound]);
}

/** How the recordings of Chromium, and of a phone, begin. */
export const RECORDING_STARTS = {
  'audio/webm': Buffer.from(
    '1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102',
    'hex',
  ),
  'audio/mp4': Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom'),
};
