import { api } from '@hereabouts/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ReleaseServer } from '../../support/server/release-server';
import { setUpWorld } from '../world';

const world = setUpWorld();
let server, member;

beforeAll(async () => {
  server = await ReleaseServer.start(world);
});
beforeEach(async () => {
  member = server.serve(await world.member({ position: null }));
});
afterAll(() => server.stop());

/** PostgreSQL describes the row or value that a check trips over, so a careless log would too. */
function breakWritesTo(table, check = 'false') {
  return sql
    .raw(`alter table ${table} add check (${check}) not valid`)
    .execute(world.server.ctx.db);
}

test('a failed position update logs neither the position nor the token', async () => {
  await breakWritesTo('presence');

  const update = member.call(api.updateLocation, { body: { latitude: 52.5175, longitude: 13.4 } });

  await expect(update).rejects.toMatchObject({ code: 'server_error' });
  await server.logged(/presence_check/);
  expect(server.log).not.toContain('52.51');
  expect(server.log).not.toContain(member.token);
});

test('a failed message logs none of its text', async () => {
  const { conversationId } = await member.createEvent();
  await breakWritesTo('messages', 'text::integer > 0');

  const sending = member.send(conversationId, 'The key is under the mat');

  await expect(sending).rejects.toMatchObject({ code: 'server_error' });
  await server.logged(/The database refused a value/);
  expect(server.log).not.toContain('under the mat');
});

test('a failed sign-in logs neither the address nor the code', async () => {
  const { email } = member;
  await server.guest.call(api.startEmailSignIn, { body: { email } });
  const code = await world.signInCodeOf(email);
  await breakWritesTo('sign_in_codes');

  const signIn = server.guest.call(api.verifyEmailSignIn, { body: { email, code } });

  await expect(signIn).rejects.toMatchObject({ code: 'server_error' });
  await server.logged(/sign_in_codes_check/);
  expect(server.log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(server.log).not.toContain(email);
});
