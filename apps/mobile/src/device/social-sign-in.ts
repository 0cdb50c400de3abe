import type { AppleCredential, GoogleCredential } from '@hereabouts/contract';
import type { ComponentType } from 'react';

export interface ProviderButtonProps {
  onPress: () => void;
}

interface Provider<Credential> {
  /** Each provider draws its own button. */
  Button: ComponentType<ProviderButtonProps>;
  signIn: () => Promise<Credential | 'cancelled'>;
}

export type AppleSignIn = Provider<AppleCredential>;
export type GoogleSignIn = Provider<GoogleCredential>;

/** Each is null when this build or this phone cannot offer it. */
export interface SocialSignIn {
  apple: AppleSignIn | null;
  google: GoogleSignIn | null;
}
