import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The test server in a process of its own, for runners that replace Node's globals or loader. */
export async function startServerProcess(environment = {}) {
  const child = fork('tests/support/server/child-entry.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The test server did not start.');

  return {
    url,
    async restart() {
      child.send('restart');
      await once(child, 'message');
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
