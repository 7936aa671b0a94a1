import { COLORS } from '@/constants/theme';

import { fitted, type PhotoSource, smallEnough } from './shrinking';

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari drops the answer of an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** A small JPEG as base64, with no place or device data. Undefined if she chose none. */
export async function pickPhoto(source: PhotoSource): Promise<string | undefined> {
  const file = await chooseFile(source);
  if (!file) return undefined;
  const image = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), fitted(image.width, image.height));
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  // What is transparent would turn black.
  pen.fillStyle = COLORS.card;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return smallEnough(
    async (quality) => canvas.toDataURL('image/jpeg', quality).split(',')[1] ?? '',
  );
}

// A browser keeps no copy, and gives nothing back to a page that it has killed.

export function emptyPhotoCache(): void {}

export async function recoverPhoto(): Promise<string | undefined> {
  return undefined;
}
