import { expect, test } from 'vitest';
import { expo, RELEASE_SETTINGS } from './expo';

async function configWith(changes) {
  return JSON.parse(
    await expo('apps/mobile', ['config', '--json'], { ...RELEASE_SETTINGS, ...changes }),
  );
}

test.each(Object.keys(RELEASE_SETTINGS))(
  'a release without %s fails, and says so',
  async (name) => {
    await expect(configWith({ [name]: '' })).rejects.toThrow(`${name} is not set`);
  },
);

test('a release refuses a server without HTTPS', async () => {
  await expect(configWith({ SERVER_URL: 'http://api.hereabouts.test' })).rejects.toThrow(
    'SERVER_URL must be an https:// address',
  );
});

test('a release refuses one Google client id without the other', async () => {
  await expect(
    configWith({ GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com' }),
  ).rejects.toThrow('must be set together');
});

test('the app is given the server’s address without a trailing slash', async () => {
  const { extra } = await configWith({ SERVER_URL: 'https://api.hereabouts.test/' });

  expect(extra).toEqual({ serverUrl: 'https://api.hereabouts.test' });
});
