import { authErrors } from './auth';
import { chatErrors } from './chat';
import { eventErrors } from './events';
import { friendErrors } from './friends';
import { identityErrors } from './identities';
import { joiningErrors } from './joining';
import { meErrors } from './me';
import { mediaErrors } from './media';
import { moderationErrors } from './moderation';
import { peopleErrors } from './people';
import { premiumErrors } from './premium';
import type { ErrorKinds } from './route';
import { safetyErrors } from './safety';
import { verificationErrors } from './verification';

export const errorKinds = {
  invalid_input: { status: 400, message: 'Something in that request is not valid.' },
  signed_out: { status: 401, message: 'Please sign in again.' },
  premium_required: { status: 402, message: 'This needs Hereabouts Premium.' },
  forbidden: { status: 403, message: 'You can’t do that.' },
  suspended: { status: 403, message: 'Your account is suspended.' },
  profile_required: { status: 403, message: 'Finish your profile first.' },
  not_found: { status: 404, message: 'This isn’t available.' },
  too_large: { status: 413, message: 'That is too large to send.' },
  rate_limited: { status: 429, message: 'That’s too many at once. Try again in a moment.' },
  server_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  unavailable: { status: 503, message: 'Hereabouts can’t be reached right now. Try again soon.' },
  ...authErrors,
  ...identityErrors,
  ...meErrors,
  ...mediaErrors,
  ...eventErrors,
  ...joiningErrors,
  ...chatErrors,
  ...peopleErrors,
  ...friendErrors,
  ...premiumErrors,
  ...safetyErrors,
  ...verificationErrors,
  ...moderationErrors,
} as const satisfies ErrorKinds;

export type ErrorCode = keyof typeof errorKinds;

/** What is wrong with each field, by the field's name. */
export type FieldProblems = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldProblems;
}
