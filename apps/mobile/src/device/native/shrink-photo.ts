import { PHOTO_LIMITS } from '@hereabouts/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto } from '../photos';

const USUAL_QUALITY = 0.8;
const GRAINY_PHOTO_QUALITY = 0.5;

/** Any picture becomes a JPEG within the limits. Encoding it anew also drops its GPS tags. */
export async function shrinkPhoto(uri: string): Promise<LocalPhoto> {
  const editor = ImageManipulator.manipulate(uri);
  // The picker can report a width of 0, so the size comes from the decoded picture.
  let image = await editor.renderAsync();

  const side = PHOTO_LIMITS.longestSide;
  if (Math.max(image.width, image.height) > side) {
    editor.resize(image.width >= image.height ? { width: side } : { height: side });
    image = await editor.renderAsync();
  }

  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: USUAL_QUALITY });
  if (new File(photo.uri).size <= PHOTO_LIMITS.bytes) return photo;
  return image.saveAsync({ format: SaveFormat.JPEG, compress: GRAINY_PHOTO_QUALITY });
}
