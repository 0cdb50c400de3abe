import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from '../support/server/test-server';
import { World } from '../support/world';

/**
 * Runs a server in this process for the calling test file, and empties it after each test.
 * `world.server` has its `ctx`, `mailbox` and `push`.
 */
export function setUpWorld(options) {
  const world = new World();

  beforeAll(async () => {
    world.server = await startTestServer(options);
    world.attach(world.server.url);
  });
  afterEach(() => world.reset());
  afterAll(() => world.server.stop());

  return world;
}
