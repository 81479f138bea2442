/** The fields of a user that the user's own phone receives. */
export type Account = {
  /** The Firebase Auth uid. */
  id: string;
  pseudonym: string;
  createdAt: number;
  isPremium: boolean;
  /** Null if the user has never subscribed. */
  premiumUntil: number | null;
  visibleToOthers: boolean;
};

export type PremiumStatus = "free" | "premium" | "lapsed";

export function getPremiumStatus(
  account: Pick<Account, "isPremium" | "premiumUntil">,
  now: number,
): PremiumStatus {
  if (account.premiumUntil === null) return "free";
  return account.isPremium && account.premiumUntil > now ? "premium" : "lapsed";
}
