import type { FastifyInstance } from 'fastify';
import type { Context, Outside } from './core/context';
import { openDatabase } from './core/database';
import { createHttpApp } from './core/http-app';
import { runJobs } from './core/job-runner';
import { createRateLimits } from './core/rate-limits';
import { shareThroughRedis } from './core/redis';
import type { Settings } from './core/settings';
import { acceptSockets, createSocketServer } from './core/sockets';
import { features } from './features';
import { migrate } from './migrations';

export interface Server {
  app: FastifyInstance;
  ctx: Context;
}

const routes = features.flatMap((feature) => feature.routes);
const socketEvents = features.flatMap((feature) => feature.socketEvents ?? []);
const jobs = features.flatMap((feature) => feature.jobs ?? []);

/** Migrates the database and builds the server. `app.listen` starts it and `app.close` ends it. */
export async function createServer(settings: Settings, outside: Outside): Promise<Server> {
  const { DATABASE_URL, REDIS_URL } = settings;
  await migrate(DATABASE_URL);

  const app = await createHttpApp(settings);
  const { db, pool } = openDatabase(DATABASE_URL, app.log);
  const io = createSocketServer(app.server);
  const shared = REDIS_URL ? await shareThroughRedis(REDIS_URL, io, app.log) : undefined;
  const ctx: Context = {
    ...outside,
    settings,
    db,
    io,
    log: app.log,
    rateLimits: createRateLimits(shared?.counters),
    afterCommit: (action) => action(),
  };

  for (const addRoute of routes) addRoute(app, ctx);
  const closeSockets = acceptSockets(ctx, socketEvents);
  const stopJobs = await runJobs(ctx, pool, jobs);

  app.addHook('preClose', closeSockets);
  app.addHook('onClose', async () => {
    await stopJobs();
    await shared?.close();
    await pool.end();
  });

  return { app, ctx };
}
