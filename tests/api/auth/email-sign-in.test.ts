import { randomUUID } from 'node:crypto';
import { api } from '@hereabouts/contract';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../../support/client';
import { MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function askForCode(address = email) {
  await world.guest.call(api.startEmailSignIn, { body: { email: address } });
  return world.signInCodeOf(address.trim().toLowerCase());
}

function verify(code, address = email) {
  return world.guest.call(api.verifyEmailSignIn, { body: { email: address, code } });
}

function anyCodeBut(code) {
  return code === '000000' ? '000001' : '000000';
}

test('the emailed code signs a newcomer in, with no profile yet', async () => {
  const code = await askForCode();

  expect(await verify(code)).toEqual({ token: expect.any(String), user: null });
});

test('a returning member gets their profile', async () => {
  const member = await world.member({ email });

  const { user } = await verify(await askForCode());

  expect(user.id).toBe(member.id);
});

test('case and surrounding spaces in the address make no difference', async () => {
  const member = await world.member({ email });

  const { user } = await verify(await askForCode(` ${email.toUpperCase()} `));

  expect(user.id).toBe(member.id);
});

test('an address with accents gets its code', async () => {
  const code = await askForCode('josé@example.com');

  expect(await verify(code, 'josé@example.com'.normalize('NFD'))).toHaveProperty('token');
});

test('a pasted code may hold spaces', async () => {
  const code = await askForCode();

  expect(await verify(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toHaveProperty('token');
});

test('a code may be typed in Arabic digits', async () => {
  const code = await askForCode();

  const typed = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  expect(await verify(typed)).toHaveProperty('token');
});

test('a code works once', async () => {
  const code = await askForCode();
  await verify(code);

  await expect(verify(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code expires after ten minutes', async () => {
  const code = await askForCode();

  await world.advanceClock(10 * MINUTE);

  await expect(verify(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a new code replaces the old one', async () => {
  const oldCode = await askForCode();
  await askForCode();

  await expect(verify(oldCode)).rejects.toMatchObject({ code: 'code_wrong' });
});

test('the fifth attempt still counts', async () => {
  const code = await askForCode();
  await Promise.allSettled(Array.from({ length: 4 }, () => verify(anyCodeBut(code))));

  expect(await verify(code)).toHaveProperty('token');
});

test('only five of many guesses sent at once are looked at', async () => {
  const code = await askForCode();

  const guesses = await Promise.allSettled(
    Array.from({ length: 20 }, () => verify(anyCodeBut(code))),
  );

  expect(guesses.filter(({ reason }) => reason.code === 'code_wrong')).toHaveLength(5);
});

test('the right code is refused after five wrong ones', async () => {
  const code = await askForCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => verify(anyCodeBut(code))));

  await expect(verify(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('the database holds no readable code', async () => {
  const code = await askForCode();

  const rows = await world.server.ctx.db
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', '=', email)
    .execute();

  expect(rows).toEqual([{ codeHash: expect.not.stringContaining(code) }]);
});

test('the database holds no readable token', async () => {
  const { token } = await world.member();

  const rows = await world.server.ctx.db.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a sixth code for one address has to wait', async () => {
  for (let count = 0; count < 5; count++) await askForCode();

  await expect(askForCode()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

test('an address gets 20 codes a day, however they are spread out', async () => {
  onTestFinished(() => void vi.useRealTimers());
  for (let count = 0; count < 20; count++) {
    await askForCode();
    vi.setSystemTime(Date.now() + 4 * MINUTE);
  }

  await expect(askForCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test.each([
  '',
  'sam',
  'sam@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is refused as an address', async (address) => {
  await expect(askForCode(address)).rejects.toMatchObject({
    fields: { email: expect.any(String) },
  });
});

test('a token stops working after sign-out', async () => {
  const member = await world.member();

  await member.call(api.signOut);

  await expect(member.call(api.getMe)).rejects.toMatchObject({ status: 401 });
});

test('signing out closes that session’s socket', async () => {
  const member = await world.member();
  const socket = await member.connect();

  await member.call(api.signOut);

  await expect.poll(() => socket.io.connected).toBe(false);
});

test('signing out also closes a socket that is in the middle of its handshake', async () => {
  const member = await world.member();
  world.server.ctx.io.use(async ({ handshake }, next) => {
    if (handshake.auth.token === member.token) await member.call(api.signOut);
    next();
  });

  const socket = await member.connect();

  await expect.poll(() => socket.io.connected).toBe(false);
});

test('signing out on one phone leaves the other signed in', async () => {
  const member = await world.member({ email });
  const otherPhone = new Client(world.url, (await verify(await askForCode())).token);

  await member.call(api.signOut);

  expect(await otherPhone.call(api.getMe)).toMatchObject({ id: member.id });
});
