import { PHOTO_LIMITS } from '@hereabouts/contract';
import sharp from 'sharp';
import { Refusal } from '../../core/refusal';
import type { PhotoFiles } from './photo-files';

const THUMBNAIL_SIDE = 400;

interface EncodedPhoto {
  files: PhotoFiles;
  width: number;
  height: number;
}

async function encode(upload: Buffer): Promise<EncodedPhoto> {
  const picture = sharp(upload, { autoOrient: true });
  const { format, width, height } = await picture.metadata();
  if (format !== 'jpeg') throw new Refusal('photo_unreadable', 'Photos must be JPEG.');
  if (width * height > PHOTO_LIMITS.pixels) throw new Refusal('photo_too_large');

  const within = (side: number): typeof picture =>
    picture.clone().resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg();
  const [full, thumbnail] = await Promise.all([
    within(PHOTO_LIMITS.longestSide).toBuffer({ resolveWithObject: true }),
    within(THUMBNAIL_SIDE).toBuffer(),
  ]);
  return {
    files: { full: full.data, thumbnail },
    width: full.info.width,
    height: full.info.height,
  };
}

/** Encoding afresh drops the metadata, which can hold the place where a photo was taken. */
export function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  return encode(upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable');
  });
}
