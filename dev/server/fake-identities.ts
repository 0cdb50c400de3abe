import type { IdentityProviders } from '@hereabouts/server/src/core/outside/identity-providers';

export function createFakeIdentityProviders(): IdentityProviders {
  return { apple: null, google: null };
}
