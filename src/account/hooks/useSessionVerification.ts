import { useEffect } from "react";

import { useAccount } from "@/account/hooks/useAccount";
import { getErrorReason } from "@/domain/api/ApiError";
import { useServices } from "@/services/AppServices";

/**
 * Has the auth service check a session that a function refused. The refusal alone proves nothing:
 * the SDK sends no token when its refresh fails on a poor connection.
 */
export function useSessionVerification(): void {
  const { auth } = useServices();
  const { error } = useAccount();
  useEffect(() => {
    if (getErrorReason(error) === "unauthenticated") void auth.verifySession();
  }, [auth, error]);
}
