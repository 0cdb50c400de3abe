import type { AppleCredential, GoogleCredential } from '@hereabouts/contract';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignIn {
  /** Apple draws its own button. */
  Button: ComponentType<AppleButtonProps>;
  signIn: () => Promise<AppleCredential | 'cancelled'>;
}

export interface GoogleSignIn {
  signIn: () => Promise<GoogleCredential | 'cancelled'>;
}

/** Each is null when this build or this phone cannot offer it. */
export interface SocialSignIn {
  apple: AppleSignIn | null;
  google: GoogleSignIn | null;
}
