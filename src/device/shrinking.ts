import { PHOTO } from '@/constants/support';
import { type Size, withinArea } from '@contract/pictures';

export type PhotoSource = 'camera' | 'gallery';

export function fitted(width: number, height: number): Size {
  return withinArea({ width, height }, PHOTO.pixels);
}

/** `encode` gives a JPEG as base64, which takes four letters for three bytes. */
export async function smallEnough(encode: (quality: number) => Promise<string>): Promise<string> {
  let base64 = '';
  for (const quality of PHOTO.qualities) {
    base64 = await encode(quality);
    if ((base64.length * 3) / 4 <= PHOTO.bytes) break;
  }
  return base64;
}
