import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Context } from './context';
import type { Job } from './jobs';

const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 2000;

/** A job takes seconds. One held for minutes has lost its server, and would wait four hours. */
export const releaseAbandonedJobs: Job<void> = {
  name: 'release-abandoned-jobs',
  schedule: '*/5 * * * *',
  async run(ctx) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '5 minutes'
      ))
    `.execute(ctx.db);
  },
};

function startRunner(ctx: Context, pool: pg.Pool, jobs: Job[]): Promise<Runner> {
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
    // If a job's outcome cannot be recorded, batching stops the runner. Without it the process dies.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') ctx.log.warn(message);
    }),
  });
}

/** Runs jobs until the returned function is called, starting anew whenever the runner gives up. */
export async function runJobs(
  ctx: Context,
  pool: pg.Pool,
  jobs: Job[],
): Promise<() => Promise<void>> {
  let current: Promise<Runner>;
  let restart: NodeJS.Timeout | undefined;
  let isStopping = false;

  function start(): Promise<Runner> {
    current = startRunner(ctx, pool, [...jobs, releaseAbandonedJobs]);
    current.then((runner) => runner.promise).then(restartSoon, restartSoon);
    return current;
  }

  function restartSoon(): void {
    if (!isStopping) restart = setTimeout(start, RESTART_DELAY_MS);
  }

  await start();
  return async () => {
    isStopping = true;
    clearTimeout(restart);
    // This fails only for a runner that has already ended.
    await Promise.allSettled([current.then((runner) => runner.stop())]);
  };
}
