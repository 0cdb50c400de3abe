import { createHash } from 'node:crypto';
import type { NewReport } from '@hereabouts/contract';
import type { Insertable } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { isAnyOf } from '../../core/sql';
import type { Tables } from '../../core/tables';
import { lockMember } from '../access/lock-member';
import { readPhotoFile } from '../media/photo-files';
import { deletePhotos, photoIdOf, storePhoto } from '../media/photos';
import { updateAutoHide } from './auto-hide';
import { readReported } from './reported';

/** The copy belongs to no account, so it outlives the original and its uploader. */
async function copyPhoto(ctx: Context, url: string): Promise<string> {
  const file = await readPhotoFile(ctx, photoIdOf(url), 'full');
  return (await storePhoto(ctx, file, { accountId: null, purpose: 'evidence' })).url;
}

async function findOrOpenCase(tx: Context, fresh: Insertable<Tables['cases']>): Promise<string> {
  const { photoUrls } = fresh.evidence;
  const known = await tx.db
    .selectFrom('cases')
    .select('id')
    .where('targetId', '=', fresh.targetId)
    .where('fingerprint', '=', fresh.fingerprint)
    .executeTakeFirst();
  if (known) {
    await deletePhotos(tx, photoUrls);
    return known.id;
  }

  const { id } = await tx.db
    .insertInto('cases')
    .values(fresh)
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('photos')
    .set({ attachedTo: id })
    .where(isAnyOf('id', photoUrls.map(photoIdOf)))
    .execute();
  return id;
}

export async function fileReport(ctx: Context, reporterId: string, sent: NewReport): Promise<void> {
  const { targetType, targetId, reason } = sent;
  const note = sent.note || null;
  const { authorId, ...original } = await readReported(ctx, reporterId, sent);
  if (authorId === reporterId) throw new Refusal('not_yourself');

  const fingerprint = createHash('sha256').update(JSON.stringify(original)).digest('base64url');
  const photoUrls = await Promise.all(original.photoUrls.map((url) => copyPhoto(ctx, url)));
  const evidence = { ...original, photoUrls };

  await inTransaction(ctx, async (tx) => {
    await lockMember(tx, authorId);
    const about = { targetType, targetId, createdAt: tx.now() };
    const caseId = await findOrOpenCase(tx, { ...about, authorId, fingerprint, evidence });

    const isRepeat = await tx.db
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and({ caseId, reporterId, reason }))
      .where('note', 'is not distinct from', note)
      .executeTakeFirst();
    if (isRepeat) return;

    await tx.db
      .insertInto('reports')
      .values({ ...about, caseId, reporterId, reason, note })
      .execute();
    await updateAutoHide(tx, authorId);
  });
}
