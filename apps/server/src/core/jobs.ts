import { sql } from 'kysely';
import type { Context } from './context';

/** Work done outside a request. One that throws is tried again later, with backoff. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab pattern, for a job that runs by itself. */
  schedule?: string;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

/** Queues one run per payload in the caller's transaction: they happen only if it commits. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select count(graphile_worker.add_job(${job.name}, payload))
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `.execute(ctx.db);
}
