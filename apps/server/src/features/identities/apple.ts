import { createHash, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleProvider } from '../../core/outside/identity-providers';
import { Refusal } from '../../core/refusal';
import { createTokenReader, verifiedEmail } from './identity-tokens';

const APPLE = 'https://appleid.apple.com';
const CALL_TIMEOUT_MS = 5000;

const grantSchema = z.object({ refresh_token: z.string() });
const denialSchema = z.object({ error: z.string() });

/** Who we are to Apple. */
export interface AppleClient {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function signClientSecret({ clientId, teamId, keyId, privateKey }: AppleClient): Promise<string> {
  return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

export function createAppleProvider(client: AppleClient, apiUrl: string): AppleProvider {
  const readToken = createTokenReader(`${apiUrl}/keys`, {
    issuer: [APPLE],
    audience: [client.clientId],
  });

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const caller = { client_id: client.clientId, client_secret: await signClientSecret(client) };
    return fetch(apiUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ ...caller, ...fields }),
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
  }

  /** Apple takes a code once, so a recorded sign-in cannot be played again. */
  async function tradeForRefreshToken(code: string): Promise<string> {
    const response = await post('/token', { grant_type: 'authorization_code', code });
    if (response.ok) return grantSchema.parse(await response.json()).refresh_token;

    const { error } = denialSchema.parse(await response.json());
    if (error === 'invalid_grant') throw new Refusal('identity_rejected');
    throw new Error(`Apple refused our client with ${error}`);
  }

  return {
    async verify({ identityToken, authorizationCode, nonce }) {
      const claims = await readToken(identityToken);
      if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw new Refusal('identity_rejected');
      }
      const refreshToken = await tradeForRefreshToken(authorizationCode);
      return { provider: 'apple', subject: claims.sub, email: verifiedEmail(claims), refreshToken };
    },

    async revoke(token) {
      const response = await post('/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple answered a revocation with ${response.status}`);
    },
  };
}
