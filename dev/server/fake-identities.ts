import { emailSchema } from '@hereabouts/contract';
import type {
  Identity,
  IdentityProviders,
} from '@hereabouts/server/src/core/outside/identity-providers';
import { Refusal } from '@hereabouts/server/src/core/refusal';

async function believe(provider: Identity['provider'], identityToken: string): Promise<Identity> {
  const email = emailSchema.safeParse(identityToken).data;
  if (!email) throw new Refusal('identity_rejected');
  return { provider, subject: email, email };
}

/** Here an identity token is no more than the address of whoever signs in. */
export function createFakeIdentityProviders(): IdentityProviders {
  return {
    apple: {
      verify: ({ identityToken }) => believe('apple', identityToken),
      revoke: async () => undefined,
    },
    google: { verify: ({ identityToken }) => believe('google', identityToken) },
  };
}
