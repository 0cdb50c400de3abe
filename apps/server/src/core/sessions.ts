import { createHash } from 'node:crypto';
import type { Access, Me, Point } from '@hereabouts/contract';
import { compileOnce } from './compile-once';
import type { Context } from './context';
import { Refusal } from './refusal';

/** The member on whose behalf a request runs. */
export interface Viewer {
  id: string;
  accountId: string;
  sessionId: string;
  role: Me['role'];
  isPremium: boolean;
  position: Point | null;
}

export interface Session {
  id: string;
  accountId: string;
  suspended: boolean;
  /** Null until the account has finished onboarding. */
  viewer: Viewer | null;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function isPremiumAt(premiumUntil: Date | null, now: Date): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

const selectSession = compileOnce((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.authId', 'sessions.accountId')
    .leftJoin('presence', 'presence.userId', 'users.id')
    .select(['sessions.id', 'sessions.accountId', 'presence.position'])
    .select(['users.id as userId', 'users.role', 'users.premiumUntil', 'users.suspended'])
    .where('sessions.tokenHash', '=', tokenHash),
);

async function findSession(ctx: Context, token: string): Promise<Session | null> {
  const [row] = await selectSession(ctx.db, { tokenHash: hashToken(token) });
  if (!row) return null;

  const { id, accountId, userId, role, position } = row;
  const isPremium = isPremiumAt(row.premiumUntil, ctx.now());
  const viewer =
    userId && role ? { id: userId, accountId, sessionId: id, role, isPremium, position } : null;
  return { id, accountId, suspended: row.suspended ?? false, viewer };
}

/** The gate that every signed-in HTTP call and socket event passes. */
export async function authorize(
  ctx: Context,
  token: string | undefined,
  access: Exclude<Access, 'public'>,
): Promise<Session> {
  const session = token ? await findSession(ctx, token) : null;
  if (!session) throw new Refusal('signed_out');
  if (access === 'session') return session;

  if (session.suspended) throw new Refusal('suspended');
  const overall = { count: ctx.settings.REQUESTS_PER_MINUTE, seconds: 60 };
  await ctx.rateLimits.spend('overall', session.accountId, overall);
  if (access === 'account') return session;

  if (!session.viewer) throw new Refusal('profile_required');
  if (access === 'moderator' && session.viewer.role !== 'moderator') throw new Refusal('forbidden');
  return session;
}
