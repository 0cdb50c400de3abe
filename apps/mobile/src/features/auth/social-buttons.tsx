import type { ReactNode } from 'react';

export function SocialButtons(): ReactNode {
  return null;
}
