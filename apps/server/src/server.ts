import type { FastifyInstance } from 'fastify';
import type { Context, Outside } from './core/context';
import { openDatabase } from './core/database';
import { createHttpApp } from './core/http-app';
import { startJobs } from './core/jobs';
import { createRateLimits } from './core/rate-limits';
import type { Settings } from './core/settings';
import { acceptSockets, createSocketServer } from './core/sockets';
import { features } from './features';
import { migrate } from './migrations';

export interface Server {
  app: FastifyInstance;
  ctx: Context;
}

/** Migrates the database and builds the server. `app.listen` starts it and `app.close` ends it. */
export async function createServer(settings: Settings, outside: Outside): Promise<Server> {
  const app = await createHttpApp(settings);
  const { db, pool } = openDatabase(settings.DATABASE_URL, app.log);
  await migrate(db);

  const io = createSocketServer(app.server);
  const ctx: Context = {
    ...outside,
    settings,
    db,
    io,
    log: app.log,
    rateLimits: createRateLimits(),
    afterCommit: (action) => action(),
  };

  for (const addRoute of features.flatMap((feature) => feature.routes)) addRoute(app, ctx);
  acceptSockets(
    ctx,
    features.flatMap((feature) => feature.socketEvents ?? []),
  );
  const jobRunner = await startJobs(
    ctx,
    pool,
    features.flatMap((feature) => feature.jobs ?? []),
  );

  // Closing the transports, unlike disconnecting the sockets, lets the apps reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await db.destroy();
  });

  return { app, ctx };
}
