import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const APPLE = 'https://appleid.apple.com';
const ourAppleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const PROVIDER_SETTINGS = {
  GOOGLE_CLIENT_IDS: ['our-web-client', 'our-ios-client'],
  APPLE_CLIENT_ID: 'app.hereabouts',
  APPLE_TEAM_ID: 'OURTEAM',
  APPLE_KEY_ID: 'OURKEY',
  APPLE_PRIVATE_KEY: ourAppleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export async function createSigningKey(kid = randomUUID()) {
  return { kid, ...(await generateKeyPair('RS256')) };
}

async function isOurClient({ client_id, client_secret }) {
  const expected = { issuer: PROVIDER_SETTINGS.APPLE_TEAM_ID, subject: client_id, audience: APPLE };
  const secret = await jwtVerify(client_secret, ourAppleKey.publicKey, expected).catch(() => null);
  return secret?.protectedHeader.kid === PROVIDER_SETTINGS.APPLE_KEY_ID;
}

/** Stands in for Apple and Google on this machine: their keys, and Apple's token and revoke calls. */
export class KeyServer {
  isDown = false;
  /** The refresh token that each unused authorization code is good for. */
  grants = new Map();
  revoked = [];

  static async start() {
    const server = new KeyServer();
    await server.rotateKey();
    server.app = server.createApp();
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    server.urls = { appleApi: url, googleKeys: `${url}/keys` };
    return server;
  }

  createApp() {
    const app = Fastify();
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_, text) => Object.fromEntries(new URLSearchParams(text)),
    );
    app.addHook('preHandler', async ({ method, body, socket }, reply) => {
      if (this.isDown) socket.destroy();
      if (method === 'POST' && !(await isOurClient(body))) {
        return reply.status(400).send({ error: 'invalid_client' });
      }
    });

    app.get('/keys', async () => ({
      keys: [{ ...(await exportJWK(this.key.publicKey)), kid: this.key.kid }],
    }));
    app.post('/token', ({ body: { code } }, reply) => {
      const refresh_token = this.grants.get(code);
      if (!this.grants.delete(code)) return reply.status(400).send({ error: 'invalid_grant' });
      return { refresh_token };
    });
    app.post('/revoke', async ({ body }) => void this.revoked.push(body.token));
    return app;
  }

  async rotateKey() {
    this.key = await createSigningKey();
  }

  sign({ key = this.key, ...claims }) {
    return new SignJWT({ sub: 'a-person', exp: Date.now() / 1000 + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: key.kid })
      .sign(key.privateKey);
  }

  /** What Google hands the app. `changes` replace the token's claims, or the `key` that signs it. */
  async google(changes) {
    const claims = { iss: 'https://accounts.google.com', aud: 'our-web-client', ...changes };
    return { identityToken: await this.sign(claims) };
  }

  /** What Apple hands the app. */
  async apple({ refreshToken = randomUUID(), ...changes } = {}) {
    const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
    this.grants.set(authorizationCode, refreshToken);
    const identityToken = await this.sign({
      iss: APPLE,
      aud: PROVIDER_SETTINGS.APPLE_CLIENT_ID,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...changes,
    });
    return { identityToken, authorizationCode, nonce };
  }
}
