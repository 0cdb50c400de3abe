import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { vi } from 'vitest';

async function findFreePort() {
  const placeholder = createServer();
  await once(placeholder.listen(0, '127.0.0.1'), 'listening');
  const { port } = placeholder.address();
  await once(placeholder.close(), 'close');
  return port;
}

/** A Redis of the test's own, which keeps nothing on disk. */
export async function startRedis() {
  const port = await findFreePort();
  const redis = spawn('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '']);
  let log = '';
  redis.stdout.on('data', (text) => (log += text));
  await once(redis, 'spawn').catch(() => {
    throw new Error('These tests need redis-server on the PATH.');
  });
  await vi.waitUntil(() => log.includes('Ready to accept connections'), 10_000);

  return {
    url: `redis://127.0.0.1:${port}`,
    async stop() {
      redis.kill();
      await once(redis, 'exit');
    },
  };
}
