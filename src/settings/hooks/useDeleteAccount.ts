import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { useServices } from "@/services/AppServices";
import { deletionStore } from "@/settings/deletionStore";

/** Returns a mutation that deletes the account and signs out. `useDeletionCleanup` does the rest. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { auth, backend } = useServices();
  const userId = useUserId();
  return useMutation({
    async mutationFn() {
      if (userId === null) return;
      deletionStore.request = { userId, sentAt: Date.now() };
      await backend.call("deleteAccount", null);
      await auth.signOut();
    },
    // The server may have deleted the account although its response was lost.
    onError: () => void auth.verifySession(),
  });
}
