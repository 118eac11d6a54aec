import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { discardFile } from './workingFile';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = { uri: string } | 'cancelled' | 'cameraDenied';

/** Drawing the pixels again turns them upright and drops all metadata, the location included. */
async function redraw(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be from before the rotation.
  const upright = await context.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of new Set([image, upright, context])) held.release();
  return saved.uri;
}

/** Below Android 10, launching the camera asks for storage as well, and throws at a refusal. */
function asDenial(error: { code?: string }): 'cameraDenied' {
  if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  return 'cameraDenied';
}

/** The system's library picker needs no permission, so only the camera asks for one. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return 'cameraDenied';
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const picked = await launch({ mediaTypes: ['images'], exif: false }).catch(asDenial);
  if (picked === 'cameraDenied') return picked;
  const original = picked.assets?.[0];
  if (!original) return 'cancelled';
  try {
    return { uri: await redraw(original.uri) };
  } finally {
    discardFile(original.uri);
  }
}
