import { randomUUID } from 'node:crypto';
import type { PhotoPurpose, UploadedPhoto } from '@hereabouts/contract';
import { subDays } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { enqueue, type Job } from '../../core/jobs';
import { Refusal } from '../../core/refusal';
import { isAnyOf } from '../../core/sql';
import type { Tables } from '../../core/tables';
import { lockAccount } from '../access/lock-account';
import { encodePhoto } from './encode';
import { removePhotoFiles, writePhotoFiles } from './photo-files';

const URL_PREFIX = '/media/';
const UNATTACHED_DAYS = 1;

export function photoIdOf(url: string): string {
  return url.slice(URL_PREFIX.length);
}

export async function storePhoto(
  ctx: Context,
  upload: Buffer,
  origin: Pick<Tables['photos'], 'accountId' | 'purpose'>,
): Promise<UploadedPhoto> {
  const id = randomUUID();
  const { files, width, height } = await encodePhoto(upload);
  // The row comes first: if the server dies between the two, the clean-up job finds the files by it.
  await inTransaction(ctx, async (tx) => {
    if (origin.accountId) await lockAccount(tx, origin.accountId);
    await tx.db
      .insertInto('photos')
      .values({ id, ...origin, width, height, createdAt: tx.now() })
      .execute();
  });
  await writePhotoFiles(ctx, id, files);
  return { url: URL_PREFIX + id, width, height };
}

interface Attachment {
  accountId: string;
  purpose: PhotoPurpose;
  to: string;
}

/** A photo is attached by its uploader, for the purpose it was uploaded for, to one thing only. */
export async function attachPhotos(
  tx: Context,
  urls: string[],
  attachment: Attachment,
): Promise<void> {
  if (urls.length === 0) return;
  const { numUpdatedRows } = await tx.db
    .updateTable('photos')
    .set({ attachedTo: attachment.to })
    .where(isAnyOf('id', urls.map(photoIdOf)))
    .where('accountId', '=', attachment.accountId)
    .where('purpose', '=', attachment.purpose)
    .where((eb) => eb('attachedTo', 'is', null).or('attachedTo', '=', attachment.to))
    .executeTakeFirst();
  if (Number(numUpdatedRows) !== urls.length) throw new Refusal('photo_not_attachable');
}

/** The photos stop being served at the commit, and their files go right after. */
async function deletePhotosWhere(tx: Context, which: RawBuilder<boolean>): Promise<void> {
  const deleted = await tx.db.deleteFrom('photos').where(which).returning('id').execute();
  await enqueue(tx, removePhotoFiles, deleted);
}

export async function deletePhotos(tx: Context, urls: string[]): Promise<void> {
  if (urls.length > 0) await deletePhotosWhere(tx, isAnyOf('id', urls.map(photoIdOf)));
}

export function deletePhotosOf(tx: Context, accountId: string): Promise<void> {
  return deletePhotosWhere(tx, sql`account_id = ${accountId}`);
}

export const forgetUnattachedPhotos: Job<void> = {
  name: 'forget-unattached-photos',
  schedule: '30 * * * *',
  run(ctx) {
    const cutoff = subDays(ctx.now(), UNATTACHED_DAYS);
    return inTransaction(ctx, (tx) =>
      deletePhotosWhere(tx, sql`attached_to is null and created_at < ${cutoff}`),
    );
  },
};
