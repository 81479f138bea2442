import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";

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
  const pendingCall = useRef<{ args: Args; promptedFor?: Requirement }>(null);
  const [callCount, setCallCount] = useState(0);
  const unmetRequirement = findUnmetRequirement(requirement, access);

  const advanceCall = useEffectEvent(() => {
    const call = pendingCall.current;
    pendingCall.current = null;
    if (!call || call.promptedFor === unmetRequirement) return;
    if (unmetRequirement === null) return action(...call.args);

    pendingCall.current = { args: call.args, promptedFor: unmetRequirement };
    if (unmetRequirement === "account") openSignInAndReturn();
    else openPaywall();
  });

  // While the account loads, the user can still turn out to be premium.
  const canAdvance = isFocused && (unmetRequirement === null || !isAccountLoading);
  useEffect(() => {
    if (canAdvance) advanceCall();
  }, [canAdvance, callCount]);

  // The effect decides, so that a callback from an earlier render acts on the current access.
  return (...args) => {
    pendingCall.current = { args };
    setCallCount((count) => count + 1);
  };
}
