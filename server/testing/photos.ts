import { createCipheriv } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import sharp from 'sharp';

export const CAMERA = 'SampleCamera';

/** As a phone saves one: on its side, with its camera's name and a place. Upright, its top half is red. */
export function phonePhoto(width = 1600, height = 1200) {
  // Grain, which is the hardest thing to make small.
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(width * height * 3),
  );
  for (let pixel = 0; pixel < width * height; pixel++)
    pixels[pixel * 3] = pixel % width < width / 2 ? 255 : 0;
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .withExif({ IFD0: { Make: CAMERA }, IFD3: { GPSLatitude: '1/1 17/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export const smallPhoto = () => phonePhoto(40, 30);

export const plainImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

/** Where a PNG's first chunk, which gives its size, ends. */
export const PNG_HEADER_END = 33;

export function pngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  // A gzip file ends with the same checksum, and its length.
  const packed = gzipSync(chunk.subarray(4, -4));
  chunk.writeUInt32BE(packed.readUInt32LE(packed.length - 8), chunk.length - 4);
  return chunk;
}

/** It has no such pixels, so decoding it would find it damaged. */
export async function pngClaiming(width, height) {
  const png = await plainImage(1, 1).png().toBuffer();
  const header = png.subarray(16, PNG_HEADER_END - 4);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    png.subarray(0, 8),
    pngChunk('IHDR', header),
    png.subarray(PNG_HEADER_END),
  ]);
}
