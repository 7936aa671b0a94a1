import { createCipheriv } from 'node:crypto';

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
