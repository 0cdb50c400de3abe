import type { AppleCredential, GoogleCredential } from '@hereabouts/contract';

export interface Identity {
  provider: 'email' | 'apple' | 'google';
  subject: string;
  /** Set only when the provider vouches for the address. */
  email: string | null;
  /** What Apple wants back when the account is deleted. */
  refreshToken?: string;
}

/** `verify` throws a `Refusal` for a credential that it cannot confirm. */
export interface IdentityProvider<Credential> {
  verify: (credential: Credential) => Promise<Identity>;
}

export interface AppleProvider extends IdentityProvider<AppleCredential> {
  revoke: (refreshToken: string) => Promise<void>;
}

/** Each is null when it is not configured. */
export interface IdentityProviders {
  apple: AppleProvider | null;
  google: IdentityProvider<GoogleCredential> | null;
}
