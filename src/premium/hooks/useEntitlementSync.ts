import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useSetAccount } from "@/account/hooks/useAccount";
import { useUserId } from "@/account/session";
import { isTransientError } from "@/domain/api/ApiError";
import { useAccess } from "@/premium/hooks/useAccess";
import { useServices } from "@/services/AppServices";

const MAX_RETRY_COUNT = 5;

/** Reloads the server's data when premium starts, because some responses then hold more. */
function useRefreshOnUpgrade(): void {
  const queryClient = useQueryClient();
  const access = useAccess();
  const wasLocked = useRef(false);

  useEffect(() => {
    if (wasLocked.current && access === "premium") void queryClient.invalidateQueries();
    wasLocked.current = access === "free" || access === "lapsed";
  }, [access, queryClient]);
}

/**
 * Sends each receipt that the store reports to the server. This also completes a purchase that
 * was paid just before the connection dropped or the app was closed.
 */
export function useEntitlementSync(): void {
  const { backend, billing } = useServices();
  const userId = useUserId();
  const setAccount = useSetAccount();
  const { mutate: verifyReceipt } = useMutation({
    mutationFn: (receipt: string) => backend.call("verifyPurchase", { receipt }),
    networkMode: "online",
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    onSuccess: setAccount,
  });

  useRefreshOnUpgrade();
  useEffect(() => {
    billing.setUserId(userId);
    return userId === null ? undefined : billing.onEntitlementChange(verifyReceipt);
  }, [billing, userId, verifyReceipt]);
}
