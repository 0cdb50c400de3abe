import { api } from '@hereabouts/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Link } from '../../support/link';
import { ReleaseServer } from '../../support/server/release-server';
import { setUpWorld } from '../world';

const world = setUpWorld();

describe('npm start, with good settings', () => {
  let server;

  beforeAll(async () => {
    server = await ReleaseServer.start(world);
  });
  afterAll(() => server.stop());

  test('is healthy', async () => {
    expect(await server.guest.call(api.health)).toEqual({ status: 'ok' });
  });

  test('signs a member in with a code sent by SMTP', async () => {
    const { email, id } = await world.member();
    await server.guest.call(api.startEmailSignIn, { body: { email } });
    const code = await world.signInCodeOf(email);

    const { user } = await server.guest.call(api.verifyEmailSignIn, { body: { email, code } });

    expect(user.id).toBe(id);
  });

  test.each([
    ['GET', '/dev/mail'],
    ['POST', '/dev/sign-in'],
    ['POST', '/test/members'],
  ])('has no %s %s', async (method, url) => {
    expect(await server.guest.http.request({ method, url, data: {} })).toMatchObject({
      status: 404,
    });
  });
});

test('npm start names every bad setting, and ends', async () => {
  const server = new ReleaseServer(world, { SECRET_KEY: 'short', SMTP_URL: '', PORT: 'eighty' });

  expect(await server.exitCode).toBe(1);
  expect(server.log).toContain(
    'PORT is not valid; SECRET_KEY must be at least 32 characters; SMTP_URL is not set.',
  );
});

test('npm start says when the database cannot be reached, and ends', async () => {
  const link = await Link.to(world.server.ctx.settings.DATABASE_URL);
  link.cut();

  const server = new ReleaseServer(world, { DATABASE_URL: link.url });

  expect(await server.exitCode).toBe(1);
  expect(server.log).toContain('PostgreSQL at DATABASE_URL can’t be reached');
  link.close();
});
