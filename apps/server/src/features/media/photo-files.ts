import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoSize } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import type { Job } from '../../core/jobs';
import { Refusal } from '../../core/refusal';

export type PhotoFiles = Record<PhotoSize, Buffer>;

const SIZES: PhotoSize[] = ['full', 'thumbnail'];

// Spread over 256 folders, so that none grows too large to list or back up.
function pathOf(ctx: Context, photoId: string, size: PhotoSize): string {
  return join(ctx.settings.MEDIA_DIR, photoId.slice(0, 2), `${photoId}.${size}.jpg`);
}

export const removePhotoFiles: Job<{ id: string }> = {
  name: 'remove-photo-files',
  async run(ctx, { id }) {
    for (const size of SIZES) await rm(pathOf(ctx, id, size), { force: true });
  },
};

export async function writePhotoFiles(ctx: Context, id: string, files: PhotoFiles): Promise<void> {
  try {
    await mkdir(dirname(pathOf(ctx, id, 'full')), { recursive: true });
    for (const size of SIZES) await writeFile(pathOf(ctx, id, size), files[size], { flush: true });
  } catch (err) {
    ctx.log.error({ err }, 'A photo could not be written');
    await Promise.allSettled([removePhotoFiles.run(ctx, { id })]);
    throw new Refusal('photo_storage_unavailable');
  }
}

export function readPhotoFile(ctx: Context, id: string, size: PhotoSize): Promise<Buffer> {
  return readFile(pathOf(ctx, id, size)).catch((err: NodeJS.ErrnoException) => {
    ctx.log.warn({ err }, 'A photo could not be read');
    if (err.code === 'ENOENT') throw new Refusal('not_found');
    throw new Refusal('photo_storage_unavailable', 'We couldn’t load the photo. Try again.');
  });
}
