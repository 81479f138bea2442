import { getPremiumStatus } from "@/domain/account/account";
import { ApiError } from "@/domain/api/ApiError";
import type { User } from "@/functions/firestore/users";
import type { ServerServices } from "@/functions/services/ServerServices";

export type PublicContext = {
  services: ServerServices;
  /** The time of the request, in epoch milliseconds. */
  now: number;
  /** Taken from a client-supplied header, so never the only key of a rate limit. */
  ipAddress: string;
  /** Null if the caller has no valid session. */
  user: User | null;
};

export type UserContext = PublicContext & { user: User };

export function hasPremium({ user, now }: PublicContext): boolean {
  return user !== null && getPremiumStatus(user, now) === "premium";
}

export function requirePremium(context: PublicContext): void {
  if (!hasPremium(context)) {
    throw new ApiError("premium-required", "The caller has no active premium subscription");
  }
}
