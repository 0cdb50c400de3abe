import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { api } from '@hereabouts/contract';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

function runModerator(...args) {
  const env = { ...process.env, DATABASE_URL: world.server.ctx.settings.DATABASE_URL };
  return promisify(execFile)('npm', ['run', '--silent', 'moderator', '--', ...args], { env });
}

test('"add" makes a moderator, however the address is typed', async () => {
  const member = await world.member({ email: 'robin@example.com' });

  await runModerator('add', ' Robin@Example.com');

  expect(await member.call(api.getMe)).toMatchObject({ role: 'moderator' });
});

test('"remove" closes the queues to a session that is already open', async () => {
  const moderator = await world.member({ role: 'moderator' });

  await runModerator('remove', moderator.email);

  await expect(moderator.call(api.getCases)).rejects.toMatchObject({ code: 'forbidden' });
});

test('"list" prints the moderators’ addresses', async () => {
  await world.member();
  const moderator = await world.member({ role: 'moderator' });

  expect(await runModerator('list')).toMatchObject({ stdout: `${moderator.email}\n` });
});

test('an unknown address fails, and says why', async () => {
  await expect(runModerator('add', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No member has the address nobody@example.com'),
  });
});
