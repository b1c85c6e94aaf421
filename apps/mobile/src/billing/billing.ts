import type { Entitlement } from "@packages/domain/plan/entitlement";

export type AnnualPlan = {
  productId: string;
  /** As the store words it. Null in the sandbox, where nothing is charged. */
  price: string | null;
};

/** What a store's own billing has to provide. A failed call rejects and changes nothing. */
export type Billing = {
  getPlan(): Promise<AnnualPlan>;
  buy(): Promise<Entitlement>;
  /** Null when there is no current purchase. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
};
