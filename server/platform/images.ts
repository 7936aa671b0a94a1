import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';
import type { Metadata, Sharp } from 'sharp';

import { SetupError } from './errors';
import { notAPhoto, plainPicture, UnusableImage } from './image-files';
import { sha256 } from './secrets';
import { charityFile, type CharitySettings } from './settings';

export const MAX_PHOTO_MB = 15;
/** The most that keeps decoding to about 120 MB. Only a camera's kind of JPEG is shrunk as it is read. */
const SIZE_LIMITS = {
  camera: { megapixels: 65, side: 16_384 },
  /** With 16 bits a colour, as an iPhone's screenshots, or in printers' inks. */
  deep: { megapixels: 6, side: 4096 },
  other: { megapixels: 17, side: 8192 },
};
/** A strip would be enlarged to a huge length before it is cropped. */
const LONGEST_CROPPED_RATIO = 10;
/** More than any photo from the app. */
const LIGHT_MEGAPIXELS = 4;
/** Tried in turn, until the picture is small enough. */
const QUALITIES = [78, 64, 50, 36, 22, 8, 1];
const WHOLE = { fit: 'inside', withoutEnlargement: true } as const;
const LOGO = { width: 192, height: 192, bytes: 10_000 };

export interface Frame {
  width: number;
  height: number;
  bytes: number;
  /** For a photo that may be evidence: nothing is cropped, and any program can open it. */
  isWhole?: boolean;
}

// One of each at a time, which bounds memory, and keeps a photo from the app from waiting for a large one.
const decoders = { light: pLimit(1), heavy: pLimit(1) };

async function load(): Promise<typeof import('sharp').default> {
  // On first use, since it holds 20 MB.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

/** With none of the original's metadata. */
async function encode(
  image: Sharp,
  bytes: number,
  format: 'webp' | 'jpeg' = 'webp',
): Promise<Buffer> {
  const sharp = await load();
  // Decoded once, however many qualities it takes.
  const { data, info } = await image
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  let encoded: Buffer = data;
  for (const quality of QUALITIES) {
    encoded = await sharp(data, { raw }).toFormat(format, { quality }).toBuffer();
    if (encoded.length <= bytes) break;
  }
  return encoded;
}

function kindOf({ format, isProgressive, depth, space }: Metadata): keyof typeof SIZE_LIMITS {
  if (depth !== 'uchar' || space === 'cmyk') return 'deep';
  return format === 'jpeg' && !isProgressive ? 'camera' : 'other';
}

function refuseIfOversized(header: Metadata, frames: Frame[]): void {
  const { width, height } = header;
  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const { megapixels, side } = SIZE_LIMITS[kindOf(header)];
  if (width * height > megapixels * 1e6 || long > side) {
    throw new UnusableImage(
      `This picture is too large: the limit for its kind is ${megapixels} megapixels, and ${side.toLocaleString('en')} pixels a side. Save a smaller copy.`,
    );
  }
  if (long > short * LONGEST_CROPPED_RATIO && frames.some(({ isWhole }) => !isWhole))
    throw new UnusableImage('This picture is too narrow to be cropped. Choose another.');
}

async function fillFrame(photo: Buffer, { bytes, isWhole, ...size }: Frame): Promise<Buffer> {
  const sharp = await load();
  // Phones write small faults into sound photos, which by default would be refused.
  const upright = sharp(photo, { failOn: 'truncated' }).rotate().flatten({ background: '#fff' });
  const fitted = upright.resize({ ...size, ...(isWhole ? WHOLE : { position: 'attention' }) });
  return encode(fitted, bytes, isWhole ? 'jpeg' : 'webp');
}

/**
 * Turns a photo upright, and crops it to fill each frame, around what stands out, such as faces.
 * One that is too large is refused from its header, without waiting for a decoder.
 */
export async function fillFrames(file: Buffer, frames: Frame[]): Promise<Buffer[]> {
  const sharp = await load();
  const photo = plainPicture(file);
  try {
    const header = await sharp(photo, { limitInputPixels: false }).metadata();
    refuseIfOversized(header, frames);
    const isLight =
      kindOf(header) === 'camera' && header.width * header.height <= LIGHT_MEGAPIXELS * 1e6;
    return await decoders[isLight ? 'light' : 'heavy'](async () => {
      const results: Buffer[] = [];
      for (const frame of frames) results.push(await fillFrame(photo, frame));
      return results;
    });
  } catch (error) {
    throw error instanceof UnusableImage ? error : notAPhoto();
  }
}

export interface Logo {
  id: string;
  bytes: Buffer;
}

/** Made small, since she pays for it on the first screen. */
export async function readLogo(
  dataDir: string,
  { logo }: CharitySettings,
): Promise<Logo | undefined> {
  if (!logo) return undefined;
  const { bytes: budget, ...size } = LOGO;
  try {
    const image = (await load())(await readFile(join(dataDir, logo))).rotate();
    const bytes = await encode(image.resize({ ...size, fit: 'inside' }), budget);
    return { id: sha256(bytes).slice(0, 16), bytes };
  } catch (error) {
    throw new SetupError(
      `${charityFile(dataDir)}: logo cannot be read as a picture. ${(error as Error).message}`,
    );
  }
}
