import { PHOTO_LIMITS } from '@hereabouts/contract';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../../core/refusal';
import type { PhotoFiles } from './photo-files';

const THUMBNAIL_SIDE = 400;

interface EncodedPhoto {
  files: PhotoFiles;
  width: number;
  height: number;
}

// No picture is encoded twice, so sharp's cache would only hold members' photos in memory.
sharp.cache(false);

function fitWithin(picture: Buffer, side: number): Sharp {
  return sharp(picture, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg();
}

async function encode(upload: Buffer): Promise<EncodedPhoto> {
  const { format, width, height } = await sharp(upload).metadata();
  if (format !== 'jpeg') throw new Refusal('photo_unreadable', 'Photos must be JPEG.');
  if (width * height > PHOTO_LIMITS.pixels) throw new Refusal('photo_too_large');

  const full = await fitWithin(upload, PHOTO_LIMITS.longestSide).toBuffer({
    resolveWithObject: true,
  });
  const thumbnail = await fitWithin(full.data, THUMBNAIL_SIDE).toBuffer();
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
