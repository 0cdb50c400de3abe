import { api } from '@hereabouts/contract';
import { createIdentityProviders } from '@hereabouts/server/src/features/identities/providers';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { Client } from '../../support/client';
import { setUpWorld } from '../world';
import { createSigningKey, KeyServer, PROVIDER_SETTINGS } from './key-server';

const REJECTED = { code: 'identity_rejected' };

const world = setUpWorld();
const keyServer = await KeyServer.start();

function configure(settings) {
  Object.assign(
    world.server.ctx.identityProviders,
    createIdentityProviders(settings, keyServer.urls),
  );
}

const withApple = (body) => world.guest.call(api.signInWithApple, { body });
const withGoogle = (body) => world.guest.call(api.signInWithGoogle, { body });

beforeEach(() => {
  keyServer.isDown = false;
  configure(PROVIDER_SETTINGS);
});
afterAll(() => keyServer.app.close());

describe.each([
  ['apple', withApple],
  ['google', withGoogle],
])('%s', (provider, send) => {
  const signIn = async (changes) => send(await keyServer[provider](changes));

  test('a newcomer gets a session with no profile yet', async () => {
    const { token } = await signIn();

    await expect(new Client(world.url, token).call(api.getMe)).rejects.toMatchObject({
      code: 'profile_required',
    });
  });

  test('an address that the provider vouches for leads to its member', async () => {
    const member = await world.member({ email: 'robin@gmail.com' });

    const { user } = await signIn({ email: 'Robin@Gmail.com', email_verified: true });

    expect(user.id).toBe(member.id);
  });

  test.each([false, 'false', undefined])(
    'an address with email_verified %j leads to no one',
    async (email_verified) => {
      await world.member({ email: 'robin@gmail.com' });

      const { user } = await signIn({ email: 'robin@gmail.com', email_verified });

      expect(user).toBeNull();
    },
  );

  test('a returning member is known without an address', async () => {
    const member = await world.member({ email: 'robin@gmail.com' });
    await signIn({ sub: 'robin', email: member.email, email_verified: true });

    const { user } = await signIn({ sub: 'robin' });

    expect(user.id).toBe(member.id);
  });

  test.each([
    ['is for another app', { aud: 'another-app' }],
    ['is from another issuer', { iss: 'https://issuer.test' }],
    ['has expired', { exp: Date.now() / 1000 - 60 }],
    ['never expires', { exp: undefined }],
    ['names no one', { sub: undefined }],
  ])('a token that %s is refused', async (_, claims) => {
    await expect(signIn(claims)).rejects.toMatchObject(REJECTED);
  });

  test('a token with a wrong signature is refused', async () => {
    const key = await createSigningKey(keyServer.key.kid);

    await expect(signIn({ key })).rejects.toMatchObject(REJECTED);
  });

  test('a token under an unknown key is refused', async () => {
    await expect(signIn({ key: await createSigningKey() })).rejects.toMatchObject(REJECTED);
  });

  test('an unsigned token is refused', async () => {
    const credential = await keyServer[provider]();
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

    await expect(send({ ...credential, identityToken })).rejects.toMatchObject(REJECTED);
  });

  test.each(['hello', 'a.b.c', '🙂.🙂.🙂'])('%s is refused as a token', async (identityToken) => {
    await expect(send({ ...(await keyServer[provider]()), identityToken })).rejects.toMatchObject(
      REJECTED,
    );
  });

  test('a rotated key is picked up without a restart', async () => {
    await signIn();

    await keyServer.rotateKey();

    await expect.poll(() => signIn(), { interval: 250 }).toHaveProperty('token');
  });

  test('unreachable keys are an outage, and not a refusal', async () => {
    keyServer.isDown = true;

    await expect(signIn()).rejects.toMatchObject({ code: 'provider_unavailable', status: 503 });
  });

  test('a provider that is not configured signs no one in', async () => {
    configure({ GOOGLE_CLIENT_IDS: [] });

    await expect(signIn()).rejects.toMatchObject({ code: 'provider_not_offered' });
  });
});

describe('Google alone', () => {
  test.each([{ iss: 'accounts.google.com' }, { aud: 'our-ios-client' }])(
    'accepts %j',
    async (claims) => {
      expect(await withGoogle(await keyServer.google(claims))).toHaveProperty('token');
    },
  );

  test('does not vouch for a mailbox that it does not host', async () => {
    const { email } = await world.member({ email: 'robin@example.com' });

    const { user } = await withGoogle(await keyServer.google({ email, email_verified: true }));

    expect(user).toBeNull();
  });

  test('vouches for a Workspace address', async () => {
    const { email, id } = await world.member({ email: 'robin@example.com' });

    const { user } = await withGoogle(
      await keyServer.google({ email, email_verified: true, hd: 'example.com' }),
    );

    expect(user.id).toBe(id);
  });
});

describe('Apple alone', () => {
  test('refuses a token without the nonce that it was made for', async () => {
    const credential = await keyServer.apple();
    const { nonce } = decodeJwt(credential.identityToken);

    await expect(withApple({ ...credential, nonce })).rejects.toMatchObject(REJECTED);
  });

  test('takes a credential once', async () => {
    const credential = await keyServer.apple();
    await withApple(credential);

    await expect(withApple(credential)).rejects.toMatchObject(REJECTED);
  });

  test('has its latest token revoked when the account is deleted', async () => {
    await withApple(await keyServer.apple({ refreshToken: 'earlier' }));
    const { token } = await withApple(await keyServer.apple({ refreshToken: 'latest' }));

    await new Client(world.url, token).call(api.deleteMe);

    await world.finishJobs();
    expect(keyServer.revoked).toEqual(['latest']);
  });
});

describe('settings', () => {
  test('a provider that is not configured is not offered', async () => {
    configure({ GOOGLE_CLIENT_IDS: ['our-web-client'] });

    expect(await world.guest.call(api.getSignInProviders)).toEqual({ apple: false, google: true });
  });

  test('Apple’s key may be given on one line', async () => {
    const APPLE_PRIVATE_KEY = PROVIDER_SETTINGS.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
    configure({ ...PROVIDER_SETTINGS, APPLE_PRIVATE_KEY });

    expect(await withApple(await keyServer.apple())).toHaveProperty('token');
  });

  test.each([undefined, 'AuthKey.p8'])(
    '%s as Apple’s key stops the server from starting',
    (key) => {
      expect(() => configure({ ...PROVIDER_SETTINGS, APPLE_PRIVATE_KEY: key })).toThrow(
        'APPLE_PRIVATE_KEY',
      );
    },
  );
});
