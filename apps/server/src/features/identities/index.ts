import { api, type SignedIn } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import type { Feature } from '../../core/feature';
import type { IdentityProvider } from '../../core/outside/identity-providers';
import { Refusal } from '../../core/refusal';
import { route } from '../../core/route';
import { signIn } from '../auth/sign-in';
import { revokeAppleToken } from './revoke';

async function signInThrough<Credential>(
  ctx: Context,
  provider: IdentityProvider<Credential> | null,
  credential: Credential,
): Promise<SignedIn> {
  if (!provider) throw new Refusal('provider_not_offered');

  const identity = await provider.verify(credential).catch((err: unknown) => {
    if (err instanceof Refusal) throw err;
    ctx.log.warn({ err }, 'A sign-in provider could not be asked');
    throw new Refusal('provider_unavailable');
  });
  return signIn(ctx, identity);
}

export const identities: Feature = {
  routes: [
    route(api.getSignInProviders, ({ identityProviders: { apple, google } }) => ({
      apple: apple !== null,
      google: google !== null,
    })),
    route(api.signInWithApple, (ctx, { body }) =>
      signInThrough(ctx, ctx.identityProviders.apple, body),
    ),
    route(api.signInWithGoogle, (ctx, { body }) =>
      signInThrough(ctx, ctx.identityProviders.google, body),
    ),
  ],
  jobs: [revokeAppleToken],
};
