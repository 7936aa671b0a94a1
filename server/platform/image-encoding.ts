import type { Sharp } from 'sharp';

import { type Size, withinArea } from '@contract/pictures';

/** Tried in turn, until the picture is small enough. */
const QUALITIES = [78, 64, 50, 36, 22, 8, 1];

/** The decoder's exit code for a picture that is damaged. */
export const UNREADABLE = 65;

/**
 * A size is filled by cropping. An area is for a photo that may be evidence: nothing is cropped, and
 * any program can open it.
 */
export type Frame = (Size | { pixels: number }) & { bytes: number };

export async function loadSharp(): Promise<typeof import('sharp').default> {
  // On first use, since it holds 20 MB.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

/** With none of the original's metadata. */
export async function encode(
  image: Sharp,
  bytes: number,
  format: 'webp' | 'jpeg' = 'webp',
): Promise<Buffer> {
  const sharp = await loadSharp();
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

export async function fillFrame(photo: Buffer, { bytes, ...frame }: Frame): Promise<Buffer> {
  const sharp = await loadSharp();
  // Phones write small faults into sound photos, which by default would be refused.
  const upright = sharp(photo, { failOn: 'truncated' }).rotate().flatten({ background: '#fff' });
  if (!('pixels' in frame))
    return encode(upright.resize({ ...frame, position: 'attention' }), bytes);
  const size = withinArea((await upright.metadata()).autoOrient, frame.pixels);
  return encode(upright.resize({ ...size, fit: 'fill' }), bytes, 'jpeg');
}
