import { z } from 'zod';
import { meSchema } from './me';
import type { ErrorKinds, Routes } from './route';

export const BOOST_LIMITS = { minutes: 30, everyHours: 24 } as const;

const MINUTE_MS = 60_000;

/** When the member may boost again, given the end of their last boost. */
export function nextBoostAt(boostedUntil: Date): Date {
  const { minutes, everyHours } = BOOST_LIMITS;
  return new Date(boostedUntil.getTime() + (everyHours * 60 - minutes) * MINUTE_MS);
}

/** The stores write receipts as tokens of printable ASCII. */
const receiptSchema = z.string().regex(/^[!-~]{1,16000}$/, 'That receipt is not valid');

export const premiumRoutes = {
  redeemReceipt: {
    method: 'POST',
    path: '/me/subscription',
    summary: 'Checks a receipt with the store, and sets Premium from the store’s answer',
    access: 'member',
    rate: { count: 30, seconds: 60 },
    body: z.object({ receipt: receiptSchema }),
    reply: meSchema,
  },
  startBoost: {
    method: 'POST',
    path: '/me/boost',
    summary: 'Puts a premium member first in People for 30 minutes, once in 24 hours',
    access: 'member',
    reply: meSchema,
  },
} as const satisfies Routes;

export const premiumErrors = {
  not_on_sale: { status: 403, message: 'Subscriptions aren’t on sale yet.' },
  receipt_unknown: { status: 400, message: 'The store doesn’t know that purchase.' },
  receipt_in_use: { status: 409, message: 'That subscription belongs to another account.' },
  boost_used: { status: 409, message: 'You can boost once every 24 hours.' },
  boost_unseen: {
    status: 409,
    message: 'You aren’t showing in People right now, so your boost wasn’t used.',
  },
} as const satisfies ErrorKinds;
