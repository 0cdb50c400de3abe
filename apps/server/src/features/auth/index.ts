import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { forgetExpiredBars } from './barred-sign-ins';
import { forgetExpiredCodes, redeemCode, sendCode } from './email-codes';
import { signIn, signOut } from './sign-in';

export const auth: Feature = {
  routes: [
    route(api.startEmailSignIn, (ctx, { body }) => sendCode(ctx, body.email)),
    route(api.verifyEmailSignIn, async (ctx, { body: { email, code } }) => {
      await redeemCode(ctx, email, code);
      return signIn(ctx, { provider: 'email', subject: email, email });
    }),
    route(api.signOut, (ctx, { session }) => signOut(ctx, session.id)),
  ],
  jobs: [forgetExpiredCodes, forgetExpiredBars],
};
