import type { FastifyBaseLogger } from 'fastify';
import { DatabaseAway } from './connections';
import { Refusal } from './refusal';

function statusOf(error: unknown): number {
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

/** Decides what a caller is told about any error, and logs those that nobody expected. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (statusOf(error) === 413) return new Refusal('too_large');
  if (statusOf(error) < 500) return new Refusal('invalid_input');
  if (error instanceof DatabaseAway) {
    log.warn(`The database gave no answer. ${error.message}`);
    return new Refusal('unavailable');
  }

  log.error({ err: error }, 'A request failed');
  return new Refusal('server_error');
}
