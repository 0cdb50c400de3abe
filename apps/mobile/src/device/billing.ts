export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In the currency's main unit, such as 9.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** The store's proof of a subscription. Only the server, by asking the store, learns its worth. */
export interface Entitlement {
  receipt: string;
}

/** The app store's subscriptions. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /** Resolves with null when the member backs out, and rejects when the payment fails. */
  purchase: (planId: string) => Promise<Entitlement | null>;
  /** Asks the store for an earlier purchase, which may prompt the member to sign in to it. */
  restore: () => Promise<Entitlement | null>;
  /** What this phone already holds, lapsed or not. It never prompts. */
  entitlement: () => Promise<Entitlement | null>;
}
