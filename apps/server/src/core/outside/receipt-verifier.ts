export interface Subscription {
  /** The store's id for the subscription, the same across renewals. */
  id: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Asks the store about a receipt. Null means that the store does not know it. */
  verify: (receipt: string) => Promise<Subscription | null>;
}
