import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  configuredDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
  siblingDatabaseUrl,
} from '@hereabouts/dev/server/database';
import { createDevServer } from '@hereabouts/dev/server/dev-server';
import { addTestRoutes } from './test-routes';

export async function createThrowawayDatabase(postgresUrl = configuredDatabaseUrl()) {
  const name = `hereabouts_test_${randomUUID().slice(0, 8)}`;
  const url = siblingDatabaseUrl(postgresUrl, name);
  await createDatabaseIfMissing(url);
  return url;
}

/** The dev server on a throwaway database, with a clock that tests can move. */
export async function startTestServer({ postgresUrl, settings = {}, outside = {}, port = 0 } = {}) {
  const databaseUrl = await createThrowawayDatabase(postgresUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), 'hereabouts-media-'));
  const clock = { aheadMs: 0 };

  async function create() {
    const created = await createDevServer(
      {
        DATABASE_URL: databaseUrl,
        MEDIA_DIR: mediaDir,
        PUBLIC_URL: 'https://hereabouts.test',
        LOG_LEVEL: 'error',
        ...settings,
      },
      { now: () => new Date(Date.now() + clock.aheadMs), ...outside },
    );
    addTestRoutes(created, clock);
    return created;
  }

  let server = await create();
  const url = await server.app.listen({ host: '127.0.0.1', port });

  /** A new server takes over the address. Only the database and the photos carry over. */
  async function restart() {
    await server.app.close();
    server = await create();
    await server.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  }

  async function stop() {
    await server.app.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDir, { recursive: true, force: true });
  }

  return { ...server, url, restart, stop };
}
