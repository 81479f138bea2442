import { useAccount } from "@/account/hooks/useAccount";
import { useUserId } from "@/account/session";
import { getPremiumStatus, type PremiumStatus } from "@/domain/account/account";
import { useClockSelector } from "@/ui/hooks/useNow";

/** `unknown`: signed in, but the account has never been loaded on this phone. */
export type Access = PremiumStatus | "signed-out" | "unknown";

/** Offline, the cached entitlement holds until `premiumUntil`. */
export function useAccess(): Access {
  const userId = useUserId();
  const { data: account } = useAccount();
  const status = useClockSelector((now) => (account ? getPremiumStatus(account, now) : "unknown"));
  return userId === null ? "signed-out" : status;
}
