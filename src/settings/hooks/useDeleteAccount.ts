import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getOutbox } from "@/outbox/outboxStore";
import { useServices } from "@/services/AppServices";
import { clearSendAttempt } from "@/sos/sendAttempt";
import { warnStorageFailure } from "@/storage/storedValue";
import { showToast } from "@/ui/feedback/Toast";

/** Returns a mutation that deletes the account on the server, then its data on this phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation("settings");
  const { auth, backend } = useServices();
  return useMutation({
    async mutationFn() {
      // Read first, because the outbox closes as soon as Firebase reports the user as deleted.
      const outbox = getOutbox();
      await backend.call("deleteAccount", null);
      await outbox.removeAllEntries().catch(warnStorageFailure);
      clearSendAttempt();
      await auth.signOut();
    },
    onSuccess: () => showToast(t("deletion.done")),
    // The server may have deleted the account although its response was lost.
    onError: () => void auth.verifySession(),
  });
}
