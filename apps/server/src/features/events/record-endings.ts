import { sql } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import type { Job } from '../../core/jobs';
import { announceEvent } from './announce';

const BATCH_SIZE = 200;

async function endBatch(tx: Context): Promise<number> {
  const due = tx.db
    .selectFrom('events')
    .select('id')
    .where('status', '=', sql.lit('scheduled'))
    .where('finishAt', '<=', tx.now())
    .orderBy('finishAt')
    .limit(sql.lit(BATCH_SIZE))
    .forNoKeyUpdate()
    .skipLocked();
  const ended = await tx.db
    .updateTable('events')
    .set({ status: 'ended' })
    .where('id', 'in', due)
    .returning(['id', 'pin'])
    .execute();
  for (const event of ended) await announceEvent(tx, event);
  return ended.length;
}

/** Takes ended events off open maps, and out of the indexes that hold only scheduled ones. */
export const recordEndings: Job<void> = {
  name: 'record-endings',
  schedule: '* * * * *',
  async run(ctx) {
    let endedCount = BATCH_SIZE;
    while (endedCount === BATCH_SIZE) endedCount = await inTransaction(ctx, endBatch);
  },
};
