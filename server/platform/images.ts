import { execFile, type ExecFileException } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pLimit from 'p-limit';
import type { Metadata } from 'sharp';

import { SetupError, UnusableFile } from './errors';
import { encode, type Frame, loadSharp, UNREADABLE } from './image-encoding';
import { notAPhoto, plainPicture } from './image-files';
import { sha256 } from './secrets';
import { charityFile, type CharitySettings } from './settings';

export const MAX_PHOTO_MB = 15;
/** The most that keeps decoding to about 120 MB. Only a camera's kind of JPEG is shrunk as it is read. */
const SIZE_LIMITS = {
  camera: { megapixels: 65, across: 16_384 },
  /** With 16 bits a colour, as an iPhone's screenshots, or in printers' inks. */
  deep: { megapixels: 6, across: 4096 },
  other: { megapixels: 17, across: 8192 },
};
/** A long screenshot is tall. It is a wide picture that takes memory, as it is read in rows. */
const MOST_PIXELS_DOWN = 16_384;
/** A strip would be enlarged to a huge length before it is cropped. */
const LONGEST_CROPPED_RATIO = 10;
/** More than any photo from the app. */
const LIGHT_MEGAPIXELS = 4;
/** Several times what the hardest picture within the limits takes. */
const LONGEST_DECODING_MS = 20_000;
const DECODER = join(__dirname, 'image-decoder.js');
const LOGO = { width: 192, height: 192, bytes: 10_000 };

// One of each at a time, which bounds memory, and keeps a photo from the app from waiting for a large one.
const decoders = { light: pLimit(1), heavy: pLimit(1) };

function kindOf({ format, isProgressive, depth, space }: Metadata): keyof typeof SIZE_LIMITS {
  if (depth !== 'uchar' || space === 'cmyk') return 'deep';
  return format === 'jpeg' && !isProgressive ? 'camera' : 'other';
}

function refuseIfOversized(header: Metadata, frames: Frame[]): void {
  const { width, height } = header;
  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const { megapixels, across } = SIZE_LIMITS[kindOf(header)];
  if (width * height > megapixels * 1e6 || width > across || height > MOST_PIXELS_DOWN) {
    throw new UnusableFile(
      `This picture is too large: the limit for its kind is ${megapixels} megapixels, ${across.toLocaleString('en')} pixels across and ${MOST_PIXELS_DOWN.toLocaleString('en')} down. Save a smaller copy.`,
    );
  }
  if (long > short * LONGEST_CROPPED_RATIO && frames.some((frame) => 'width' in frame))
    throw new UnusableFile('This picture is too narrow to be cropped. Choose another.');
}

/** In a process of its own, which gives all its memory back, can be stopped, and crashes alone. */
async function decode(photo: Buffer, frame: Frame): Promise<Buffer> {
  const running = promisify(execFile)(process.execPath, [DECODER, JSON.stringify(frame)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: LONGEST_DECODING_MS,
    // Or glibc keeps what each thread has freed.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
  });
  // The pipe breaks if the decoder ends early, and its exit says why.
  running.child.stdin?.on('error', () => {}).end(photo);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, killed } = error as ExecFileException;
    if (killed) throw new UnusableFile('This picture takes too long to read. Save a smaller copy.');
    throw code === UNREADABLE ? notAPhoto() : error;
  }
}

/**
 * Turns a photo upright, and crops it to fill each frame, around what stands out, such as faces.
 * One that is too large is refused from its header, without waiting for a decoder.
 */
export async function fillFrames(file: Buffer, frames: Frame[]): Promise<Buffer[]> {
  const sharp = await loadSharp();
  const photo = plainPicture(file);
  const header = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAPhoto()));
  refuseIfOversized(header, frames);
  const isLight =
    kindOf(header) === 'camera' && header.width * header.height <= LIGHT_MEGAPIXELS * 1e6;
  return decoders[isLight ? 'light' : 'heavy'](async () => {
    const results: Buffer[] = [];
    for (const frame of frames) results.push(await decode(photo, frame));
    return results;
  });
}

export interface Logo {
  id: string;
  bytes: Buffer;
}

/** Made small, since she pays for it on the first screen. It is named by its source, which no new encoder changes. */
export async function makeLogo(picture: Buffer): Promise<Logo> {
  const { bytes: budget, ...size } = LOGO;
  const sharp = await loadSharp();
  const image = sharp(picture, { limitInputPixels: SIZE_LIMITS.camera.megapixels * 1e6 }).rotate();
  const bytes = await encode(image.resize({ ...size, fit: 'inside' }), budget);
  return { id: sha256(picture).slice(0, 16), bytes };
}

export async function readLogo(
  dataDir: string,
  { logo }: CharitySettings,
): Promise<Logo | undefined> {
  if (!logo) return undefined;
  try {
    return await makeLogo(await readFile(join(dataDir, logo)));
  } catch (error) {
    throw new SetupError(
      `${charityFile(dataDir)}: logo cannot be read as a picture. ${(error as Error).message}`,
    );
  }
}
