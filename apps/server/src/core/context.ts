import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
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

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

type Work<Result> = (tx: Context) => Promise<Result>;

async function commit<Result>(ctx: Context, work: Work<Result>): Promise<Result> {
  const waiting: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (action) => waiting.push(action) }));
  for (const action of waiting) action();
  return result;
}

/**
 * Runs `work` in a transaction, or in the one that `ctx` is already in. When PostgreSQL ends it to
 * break a deadlock, it runs again, so what it does outside the database belongs in `afterCommit`.
 */
export async function inTransaction<Result>(ctx: Context, work: Work<Result>): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);

  for (let attempt = 1; ; attempt++) {
    try {
      return await commit(ctx, work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!isDeadlock || attempt === ATTEMPTS) throw error;
    }
  }
}
