import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';
import type { Sharp } from 'sharp';

import { SetupError } from './errors';
import { sha256 } from './secrets';
import { charityFile, type CharitySettings } from './settings';

export const MAX_PHOTO_MB = 15;
const MAX_MEGAPIXELS = 65;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** Tried in turn, until the picture is small enough. */
const QUALITIES = [78, 64, 50, 36, 22, 8, 1];
const WHOLE = { fit: 'inside', withoutEnlargement: true } as const;
const LOGO = { width: 192, height: 192, bytes: 10_000 };

/** Its message is for whoever chose the file. */
export class UnusableImage extends Error {}

export interface Frame {
  width: number;
  height: number;
  bytes: number;
  /** For a photo that may be evidence: nothing is cropped, and any program can open it. */
  isWhole?: boolean;
}

// A large photo takes tens of megabytes to decode.
const oneAtATime = pLimit(1);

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

/** Turns a photo upright, and crops it to fill each frame, around what stands out, such as faces. */
export function fillFrames(photo: Buffer, frames: Frame[]): Promise<Buffer[]> {
  return oneAtATime(async () => {
    const sharp = await load();
    const notAPhoto = new UnusableImage(
      'This file is not a picture, or it is damaged. Choose a JPEG, PNG or WebP.',
    );
    try {
      const { format, compression, width, height } = await sharp(photo, {
        limitInputPixels: false,
      }).metadata();
      if (!PHOTO_FORMATS.includes(format)) throw notAPhoto;
      if (compression === 'hevc')
        throw new UnusableImage(
          'This is an iPhone’s HEIC picture, which cannot be read. Save it as a JPEG.',
        );
      if (width * height > MAX_MEGAPIXELS * 1e6) {
        throw new UnusableImage(
          `This picture is too large: the limit is ${MAX_MEGAPIXELS} megapixels.`,
        );
      }
      const results: Buffer[] = [];
      for (const { bytes, isWhole, ...size } of frames) {
        // Phones write small faults into sound photos, which by default would be refused.
        const upright = sharp(photo, { failOn: 'truncated' })
          .rotate()
          .flatten({ background: '#fff' });
        const fitted = upright.resize({
          ...size,
          ...(isWhole ? WHOLE : { position: 'attention' }),
        });
        results.push(await encode(fitted, bytes, isWhole ? 'jpeg' : 'webp'));
      }
      return results;
    } catch (error) {
      throw error instanceof UnusableImage ? error : notAPhoto;
    }
  });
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
