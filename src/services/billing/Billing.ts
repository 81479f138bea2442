export type Plan = {
  id: string;
  period: "month" | "year";
  /** As the store formats it for the user: "19,99 €". */
  priceLabel: string;
};

export type PurchaseResult =
  { status: "purchased"; receipt: string } | { status: "cancelled" } | { status: "refused" };

/** The phone's subscription store. A receipt grants nothing until the server has verified it. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Returns the receipt of an earlier purchase, or null if there is none. */
  restore(): Promise<string | null>;
  /** Calls `listener` when the store renews, revokes or ends the subscription. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
};
