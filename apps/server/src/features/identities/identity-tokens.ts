import { emailSchema } from '@hereabouts/contract';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';
import { Refusal } from '../../core/refusal';

/** What jose throws for a bad token. Anything else means that the keys could not be fetched. */
const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
];

// A token under an unknown key fetches the keys again, in case they were rotated. Not more often than this.
const REFETCH_PAUSE_MS = 1000;

export type Claims = JWTPayload & { sub: string };

/** Makes the function that checks a provider's identity tokens and returns their claims. */
export function createTokenReader(
  keysUrl: string,
  expected: { issuer: string[]; audience: string[] },
): (token: string) => Promise<Claims> {
  const keys = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: REFETCH_PAUSE_MS });
  const checks = { ...expected, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };

  return async (token) => {
    try {
      return (await jwtVerify<Claims>(token, keys, checks)).payload;
    } catch (error) {
      const isBadToken = TOKEN_FAULTS.some((fault) => error instanceof fault);
      throw isBadToken ? new Refusal('identity_rejected') : error;
    }
  };
}

/** The token's address, tidied as a typed one is, if the provider has verified it. */
export function verifiedEmail(claims: Claims): string | null {
  // Apple may send this as the text "true" or "false".
  if (String(claims.email_verified) !== 'true') return null;
  return emailSchema.safeParse(claims.email).data ?? null;
}
