import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { IdentityProviders } from '../../core/outside/identity-providers';
import type { Settings } from '../../core/settings';
import { type AppleClient, createAppleProvider } from './apple';
import { createGoogleProvider } from './google';

const PROVIDER_URLS = {
  appleApi: 'https://appleid.apple.com/auth',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
};

function readPrivateKey(pem: string): KeyObject {
  try {
    // Many hosts take a setting only as one line, with its breaks written as \n.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new Error('APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.');
  }
}

function readAppleClient(settings: Settings): AppleClient | null {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId } = settings;
  if (!clientId) return null;
  if (!teamId || !keyId || !settings.APPLE_PRIVATE_KEY) {
    throw new Error('APPLE_CLIENT_ID needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY.');
  }
  return { clientId, teamId, keyId, privateKey: readPrivateKey(settings.APPLE_PRIVATE_KEY) };
}

export function createIdentityProviders(
  settings: Settings,
  urls = PROVIDER_URLS,
): IdentityProviders {
  const appleClient = readAppleClient(settings);
  const googleIds = settings.GOOGLE_CLIENT_IDS;
  return {
    apple: appleClient && createAppleProvider(appleClient, urls.appleApi),
    google: googleIds.length > 0 ? createGoogleProvider(googleIds, urls.googleKeys) : null,
  };
}
