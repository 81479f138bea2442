export type Plan = {
  id: string;
  period: "month" | "year";
  /** As the store formats it for the user: "19,99 €". */
  priceLabel: string;
};

/** A `pending` purchase awaits a bank's or a parent's approval. */
export type PurchaseResult =
  { status: "purchased"; receipt: string } | { status: "cancelled" | "refused" | "pending" };

/** The phone's subscription store. A receipt grants nothing until the server has verified it. */
export type Billing = {
  /** Names the account to which the store binds purchases. Null after sign-out. */
  setUserId(userId: string | null): void;
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Returns the receipt of an earlier purchase, or null if there is none. */
  restore(): Promise<string | null>;
  /**
   * Calls `listener` with the account's current receipt, if there is one, and again whenever the
   * store starts, renews, revokes or ends the subscription.
   */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
};
