import { randomUUID } from 'node:crypto';
import type { ReceiptVerifier } from '@hereabouts/server/src/core/outside/receipt-verifier';
import { addMonths } from 'date-fns';
import type { FastifyInstance } from 'fastify';

const PLAN_MONTHS = { monthly: 1, yearly: 12 };

interface Order {
  planId: keyof typeof PLAN_MONTHS;
  /** An earlier subscription to act on. Without it, the store starts a new one. */
  receipt?: string;
}

export interface FakeStore {
  receiptVerifier: ReceiptVerifier;
  addRoutes: (app: FastifyInstance) => void;
}

/** An app store that takes no money, and remembers its subscriptions until the server stops. */
export function createFakeStore(now: () => Date): FakeStore {
  const endsByReceipt = new Map<string, Date>();

  function setEnd(expiresAt: Date, receipt: string = randomUUID()): { receipt: string } {
    endsByReceipt.set(receipt, expiresAt);
    return { receipt };
  }

  return {
    receiptVerifier: {
      async verify(receipt) {
        const expiresAt = endsByReceipt.get(receipt);
        return expiresAt ? { id: receipt, expiresAt } : null;
      },
    },
    addRoutes(app) {
      app.post<{ Body: Order }>('/dev/store/purchase', ({ body }) =>
        setEnd(addMonths(now(), PLAN_MONTHS[body.planId]), body.receipt),
      );
      app.post<{ Body: Pick<Order, 'receipt'> }>('/dev/store/expire', ({ body }) =>
        setEnd(now(), body.receipt),
      );
    },
  };
}
