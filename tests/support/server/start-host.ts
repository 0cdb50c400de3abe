import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A runner's global set-up. The host ends when the runner does. */
export default async function startHost() {
  const host = fork('tests/support/server/host.ts', { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(host, 'message'), once(host, 'exit')]);
  if (typeof url !== 'string') throw new Error('The test servers’ host did not start.');

  process.env.TEST_HOST_URL = url;
  host.unref();
  host.channel.unref();
}
