import { PHOTO } from '@/constants/support';

export type PhotoSource = 'camera' | 'gallery';

export function fitted(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, PHOTO.longestSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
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
