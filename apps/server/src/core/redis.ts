import { createAdapter } from '@socket.io/redis-streams-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import type { Server as SocketServer } from 'socket.io';

const COUNTER_TIMEOUT_MS = 500;

interface SharedState {
  /** For rate limits. It fails at once while Redis is away, so that no request waits for it. */
  counters: Redis;
  close: () => Promise<void>;
}

/** Joins this server to the others that use the same Redis. */
export async function shareThroughRedis(
  url: string,
  io: SocketServer,
  log: FastifyBaseLogger,
): Promise<SharedState> {
  const logLoss = (err: Error): void => log.warn({ err }, 'Redis gave no answer');

  const counters = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: COUNTER_TIMEOUT_MS,
  }).on('error', logLoss);
  await counters.connect().catch(() => {
    counters.disconnect();
    throw new Error('Redis at REDIS_URL can’t be reached.');
  });

  // Live events wait for Redis however long it is away, so they are late but not lost.
  const liveEvents = new Redis(url, { maxRetriesPerRequest: null }).on('error', logLoss);
  io.adapter(createAdapter(liveEvents, { onlyPlaintext: true }));

  return {
    counters,
    async close() {
      await io.sockets.adapter.close();
      counters.disconnect();
      liveEvents.disconnect();
    },
  };
}
