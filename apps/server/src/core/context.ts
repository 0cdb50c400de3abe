import type { FastifyBaseLogger } from 'fastify';
import type { Server as SocketServer } from 'socket.io';
import type { Database } from './database';
import type { IdentityProviders } from './outside/identity-providers';
import type { Mailer } from './outside/mailer';
import type { PushSender } from './outside/push-sender';
import type { ReceiptVerifier } from './outside/receipt-verifier';
import type { RateLimits } from './rate-limits';
import type { Settings } from './settings';

/** What touches the world beyond the database. The entry point hands these in. */
export interface Outside {
  now: () => Date;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  /** Null when no store is connected: then nothing can make a member premium. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null when no push service is connected. */
  pushSender: PushSender | null;
}

export interface Context extends Outside {
  settings: Settings;
  db: Database;
  io: SocketServer;
  log: FastifyBaseLogger;
  rateLimits: RateLimits;
  /** Runs once the surrounding transaction has committed, or at once outside of one. */
  afterCommit: (action: () => void) => void;
}

/** Runs `work` in a transaction, or in the one that `ctx` is already in. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);

  const waiting: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (action) => waiting.push(action) }));
  for (const action of waiting) action();
  return result;
}
