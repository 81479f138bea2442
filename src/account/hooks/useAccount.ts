import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { Account } from "@/domain/account/account";
import { useServices } from "@/services/AppServices";

export function useAccount(): UseQueryResult<Account> {
  const { backend } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: buildUserQueryKey(userId, "account"),
    queryFn: () => backend.call("getAccount", null),
    enabled: userId !== null,
    meta: { isPersisted: true },
  });
}

/** Returns a function that caches an account that the server has just returned. */
export function useSetAccount(): (account: Account) => void {
  const queryClient = useQueryClient();
  return (account) => {
    const queryKey = buildUserQueryKey(account.id, "account");
    // Closing the store's payment sheet starts a refresh, whose response predates the purchase.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, account);
  };
}
