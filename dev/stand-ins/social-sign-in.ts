import type { SocialSignIn } from '@hereabouts/mobile/src/device/social-sign-in';

export function createStandInSocialSignIn(_serverUrl: string): SocialSignIn {
  return {};
}
