import type { ReceiptVerifier } from '@hereabouts/server/src/core/outside/receipt-verifier';
import type { FastifyInstance } from 'fastify';

export interface FakeStore {
  receiptVerifier: ReceiptVerifier;
  addRoutes: (app: FastifyInstance) => void;
}

export function createFakeStore(_now: () => Date): FakeStore {
  return { receiptVerifier: { verify: async () => null }, addRoutes: () => undefined };
}
