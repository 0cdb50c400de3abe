import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Context } from './context';

const CONCURRENT_JOBS = 4;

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

export function startJobs(ctx: Context, pool: pg.Pool, jobs: Job[]): Promise<Runner> {
  const taskList: TaskList = {};
  // A payload comes back from the database just as `enqueue` typed it.
  for (const job of jobs) taskList[job.name] = (payload) => job.run(ctx, payload as never);

  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') ctx.log.warn(message);
    }),
  });
}
