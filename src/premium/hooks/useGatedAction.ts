import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useAccount } from "@/account/hooks/useAccount";
import { openSignInAndReturn } from "@/account/openSignIn";
import { type Access, useAccess } from "@/premium/hooks/useAccess";
import { openPaywall } from "@/premium/openPaywall";

type Requirement = "account" | "premium";

function findUnmetRequirement(requirement: Requirement, access: Access): Requirement | null {
  if (access === "signed-out") return "account";
  return requirement === "premium" && access !== "premium" ? "premium" : null;
}

/**
 * Returns a function that runs `action`, after Sign-in and the Paywall where `requirement` needs
 * them. The action is dropped if the user comes back from either without completing it.
 */
export function useGatedAction<Args extends unknown[]>(
  requirement: Requirement,
  action: (...args: Args) => void,
): (...args: Args) => void {
  const access = useAccess();
  const { isLoading: isAccountLoading } = useAccount();
  const isFocused = useIsFocused();
  const pendingCall = useRef<{ args: Args; blockedBy: Requirement | "loading" }>(null);
  const unmetRequirement = findUnmetRequirement(requirement, access);

  function runAction(...args: Args): void {
    if (unmetRequirement === null) return action(...args);
    if (isAccountLoading) {
      // The user can turn out to be premium.
      pendingCall.current = { args, blockedBy: "loading" };
      return;
    }
    pendingCall.current = { args, blockedBy: unmetRequirement };
    if (unmetRequirement === "account") openSignInAndReturn();
    else openPaywall();
  }

  const resumeAction = useEffectEvent(() => {
    const call = pendingCall.current;
    pendingCall.current = null;
    if (call && call.blockedBy !== unmetRequirement) runAction(...call.args);
  });
  const canResume = isFocused && !isAccountLoading;
  useEffect(() => {
    if (canResume) resumeAction();
  }, [canResume]);

  return runAction;
}
