import { z } from 'zod';
import { meSchema } from './me';
import type { ErrorKinds, Rate, Routes } from './route';
import { withPlainDigits } from './text';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, attempts: 5 } as const;
export const CODES_PER_ADDRESS: Rate = { count: 5, seconds: 15 * 60 };
/** Each code brings new attempts. Without this, a year of guessing would likely get in. */
export const DAILY_CODES_PER_ADDRESS: Rate = { count: 20, seconds: 24 * 60 * 60 };

const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}._%+'=&#~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const NOT_AN_EMAIL = 'Enter an email address, like name@example.com';

/** Pasted text brings invisible marks with it, and some keyboards type full-width letters. */
function toPlainCharacters(text: string): string {
  return text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

export const emailSchema = z
  .string()
  .overwrite(toPlainCharacters)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .regex(EMAIL_PATTERN, NOT_AN_EMAIL);

export const signInCodeSchema = z
  .string()
  .overwrite((text) => withPlainDigits(toPlainCharacters(text)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), `Enter the ${SIGN_IN_CODE.digits} digits`);

/** `user` is null until the account has finished onboarding. */
export const signedInSchema = z.object({ token: z.string(), user: meSchema.nullable() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const authRoutes = {
  startEmailSignIn: {
    method: 'POST',
    path: '/auth/email/start',
    summary: 'Emails a sign-in code, replacing any earlier one',
    access: 'public',
    rate: { count: 60, seconds: 10 * 60 },
    body: z.object({ email: emailSchema }),
  },
  verifyEmailSignIn: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Trades the emailed code for a session token',
    access: 'public',
    rate: { count: 300, seconds: 10 * 60 },
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    reply: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Ends this session, its sockets and its push token',
    access: 'session',
  },
} as const satisfies Routes;

export const authErrors = {
  code_wrong: { status: 400, message: 'That code isn’t right. Check it and try again.' },
  code_expired: { status: 400, message: 'That code no longer works. Ask for a new one.' },
  sign_in_barred: {
    status: 403,
    message: 'Your last account was suspended, so you can’t make a new one yet.',
  },
  mail_unavailable: { status: 503, message: 'We couldn’t send the email. Try again in a minute.' },
} as const satisfies ErrorKinds;
