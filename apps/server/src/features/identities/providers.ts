import type { IdentityProviders } from '../../core/outside/identity-providers';
import type { Settings } from '../../core/settings';

export function createIdentityProviders(_settings: Settings): IdentityProviders {
  return { apple: null, google: null };
}
