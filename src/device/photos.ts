import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { PHOTO } from '@/constants/support';

import { deleteCacheFolders } from './cache';
import { fitted, type PhotoSource, smallEnough } from './shrinking';

/** The picker and the encoder each leave a copy in the app's cache. */
export function emptyPhotoCache(): void {
  deleteCacheFolders(PHOTO.cacheFolders);
}

async function shrink(uri: string): Promise<string> {
  // Decoded first, since the picker may give the size from before it is turned upright.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const image = await ImageManipulator.manipulate(upright)
    .resize(fitted(upright.width, upright.height))
    .renderAsync();
  upright.release();
  return smallEnough(async (compress) => {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    return saved.base64 ?? '';
  }).finally(() => image.release());
}

async function photoFrom(
  picker: ReturnType<typeof getPendingResultAsync>,
): Promise<string | undefined> {
  try {
    const result = await picker;
    const uri = result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
    return uri && (await shrink(uri));
  } finally {
    emptyPhotoCache();
  }
}

/** A small JPEG as base64, with no place or device data. Undefined if she chose none. */
export async function pickPhoto(source: PhotoSource): Promise<string | undefined> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new Error('The camera is not allowed.');
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return photoFrom(launch({ mediaTypes: 'images' }));
}

/** The one that she took while Android killed the app behind the camera, if it kept it. */
export function recoverPhoto(): Promise<string | undefined> {
  return photoFrom(getPendingResultAsync());
}
