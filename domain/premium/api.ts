import type { Account } from "@/domain/account/account";

export type PremiumApi = {
  /** Checks `receipt` with the store and returns the account with its resulting entitlement. */
  verifyPurchase(input: { receipt: string }): Account;
};
