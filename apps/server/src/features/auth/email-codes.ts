import { createHmac, randomInt } from 'node:crypto';
import { CODES_PER_ADDRESS, DAILY_CODES_PER_ADDRESS, SIGN_IN_CODE } from '@hereabouts/contract';
import { addMinutes } from 'date-fns';
import type { Context } from '../../core/context';
import type { Job } from '../../core/jobs';
import { Refusal } from '../../core/refusal';

// Keyed, because a plain hash of six digits is undone by trying all million.
function hashCode(ctx: Context, email: string, code: string): string {
  return createHmac('sha256', ctx.settings.SECRET_KEY).update(`${email} ${code}`).digest('hex');
}

async function mailCode(ctx: Context, email: string, code: string): Promise<void> {
  try {
    await ctx.mailer.send({
      to: email,
      subject: `${code} is your Hereabouts code`,
      text:
        `Your Hereabouts sign-in code is ${code}.\n\n` +
        `It works once, for ${SIGN_IN_CODE.minutes} minutes. If you did not ask for it, ignore this email.\n`,
    });
  } catch (err) {
    ctx.log.warn({ err }, 'A sign-in code could not be mailed');
    throw new Refusal('mail_unavailable');
  }
}

export async function sendCode(ctx: Context, email: string): Promise<void> {
  await ctx.rateLimits.spend('codes-per-address', email, CODES_PER_ADDRESS);
  await ctx.rateLimits.spend('daily-codes-per-address', email, DAILY_CODES_PER_ADDRESS);

  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const fresh = {
    codeHash: hashCode(ctx, email, code),
    attempts: 0,
    expiresAt: addMinutes(ctx.now(), SIGN_IN_CODE.minutes),
  };
  await ctx.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();

  await mailCode(ctx, email, code);
}

export async function redeemCode(ctx: Context, email: string, code: string): Promise<void> {
  // The attempt is counted first, so that guesses sent at once cannot outrun the limit.
  const { numUpdatedRows } = await ctx.db
    .updateTable('signInCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('email', '=', email)
    .where('attempts', '<', SIGN_IN_CODE.attempts)
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Refusal('code_expired');

  const { numDeletedRows } = await ctx.db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(ctx, email, code))
    .executeTakeFirst();
  if (!numDeletedRows) throw new Refusal('code_wrong');
}

export const forgetExpiredCodes: Job<void> = {
  name: 'forget-expired-codes',
  schedule: '0 * * * *',
  async run(ctx) {
    await ctx.db.deleteFrom('signInCodes').where('expiresAt', '<', ctx.now()).execute();
  },
};
