import { PHOTO_SIDE } from '@gig/core/photos/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { hasRoomFor, releasePicture } from './pictureStore';

const QUALITY = 0.7;

export type Source = 'camera' | 'library';

export interface Picked {
  /** JPEGs in base64. */
  pictures: string[];
  trouble?: 'denied' | 'full' | 'unreadable' | 'tooMany';
}

let shrinking = 0;

/** Pictures have been picked, and have yet to reach the form that asked for them. */
export function isShrinking(): boolean {
  return shrinking > 0;
}

/** Drawn anew, so that it is upright and holds nothing of the original's metadata. */
async function shrink(uri: string): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: PHOTO_SIDE, maxHeight: PHOTO_SIDE });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true })
      .finally(() => image.release());
    releasePicture(saved.uri);
    return saved.base64;
  } finally {
    context.release();
    releasePicture(uri);
  }
}

/** The picker and the shrinking both write a file, so a full phone fails them before anything is stored. */
function whyFailed(): Picked['trouble'] {
  return hasRoomFor(0) ? 'unreadable' : 'full';
}

/** Opens the camera, asking for it the first time, or the system's picker, which needs no permission. */
export async function pickPictures(source: Source, most: number): Promise<Picked> {
  const isBrowser = Platform.OS === 'web';
  // A browser asks for itself, and opens its picker only straight from a tap.
  if (source === 'camera' && !isBrowser && !(await requestCameraPermissionsAsync()).granted)
    return { pictures: [], trouble: 'denied' };
  const picking =
    source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most });
  // A browser's picker lets any file be chosen, and then fails.
  const result = await picking.catch((error: unknown) => {
    if (!isBrowser && hasRoomFor(0)) throw error;
  });
  if (!result) return { pictures: [], trouble: whyFailed() };

  const assets = result.assets ?? [];
  const picked: Picked = { pictures: [], trouble: assets.length > most ? 'tooMany' : undefined };
  shrinking += 1;
  // One at a time, as each takes tens of megabytes while it is read.
  for (const { uri } of assets.slice(0, most)) {
    const picture = await shrink(uri).catch(() => undefined);
    if (picture) picked.pictures.push(picture);
    else picked.trouble = whyFailed();
  }
  shrinking -= 1;
  return picked;
}
