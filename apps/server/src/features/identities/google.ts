import type { GoogleCredential } from '@hereabouts/contract';
import type { IdentityProvider } from '../../core/outside/identity-providers';
import { type Claims, createTokenReader, verifiedEmail } from './identity-tokens';

/** Google vouches only for mailboxes that it hosts. Any other may have changed hands since. */
function vouchedEmail(claims: Claims): string | null {
  const email = verifiedEmail(claims);
  return email?.endsWith('@gmail.com') || claims.hd ? email : null;
}

export function createGoogleProvider(
  clientIds: string[],
  keysUrl: string,
): IdentityProvider<GoogleCredential> {
  const readToken = createTokenReader(keysUrl, {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: clientIds,
  });

  return {
    async verify({ identityToken }) {
      const claims = await readToken(identityToken);
      return { provider: 'google', subject: claims.sub, email: vouchedEmail(claims) };
    },
  };
}
