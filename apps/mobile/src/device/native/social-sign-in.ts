import type { SocialSignIn } from '../social-sign-in';

export function createNativeSocialSignIn(): SocialSignIn {
  return {};
}
