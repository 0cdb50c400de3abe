import { z } from 'zod';
import { signedInSchema } from './auth';
import type { ErrorKinds, Rate, Routes } from './route';

const SIGN_INS_PER_CLIENT: Rate = { count: 300, seconds: 10 * 60 };

const secretSchema = z.string().min(1).max(8192);

const googleCredentialSchema = z.object({ identityToken: secretSchema });
export type GoogleCredential = z.infer<typeof googleCredentialSchema>;

const appleCredentialSchema = z.object({
  identityToken: secretSchema,
  authorizationCode: secretSchema,
  /** The token holds only its SHA-256, in hex, so a copied token is of no use alone. */
  nonce: secretSchema,
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

export const identityRoutes = {
  getSignInProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'Whether this server is set up for Apple and for Google sign-in',
    access: 'public',
    reply: z.object({ apple: z.boolean(), google: z.boolean() }),
  },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Trades Apple’s identity token for a session token',
    access: 'public',
    rate: SIGN_INS_PER_CLIENT,
    body: appleCredentialSchema,
    reply: signedInSchema,
  },
  signInWithGoogle: {
    method: 'POST',
    path: '/auth/google',
    summary: 'Trades Google’s identity token for a session token',
    access: 'public',
    rate: SIGN_INS_PER_CLIENT,
    body: googleCredentialSchema,
    reply: signedInSchema,
  },
} as const satisfies Routes;

export const identityErrors = {
  identity_rejected: { status: 400, message: 'We couldn’t confirm that sign-in. Try again.' },
  provider_not_offered: {
    status: 400,
    message: 'That way of signing in isn’t offered. Continue with email.',
  },
  provider_unavailable: {
    status: 503,
    message: 'That sign-in isn’t working right now. Try again soon, or continue with email.',
  },
} as const satisfies ErrorKinds;
