import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { fitted, type PhotoSource, smallEnough } from './shrinking';

/** A small JPEG as base64, with no place or device data. Undefined if she chose none. */
export async function pickPhoto(source: PhotoSource): Promise<string | undefined> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new Error('The camera is not allowed.');
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: 'images',
  });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  // The picker and the encoder each leave a copy in the app's cache.
  const copies = [picked.uri];
  try {
    // Decoded first, since the picker may give the size from before it is turned upright.
    const upright = await ImageManipulator.manipulate(picked.uri).renderAsync();
    const image = await ImageManipulator.manipulate(upright)
      .resize(fitted(upright.width, upright.height))
      .renderAsync();
    upright.release();
    return await smallEnough(async (compress) => {
      const { uri, base64 = '' } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress,
        base64: true,
      });
      copies.push(uri);
      return base64;
    }).finally(() => image.release());
  } finally {
    for (const uri of copies) new File(uri).delete();
  }
}
