export type Billing = object;
