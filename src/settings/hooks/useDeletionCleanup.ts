import { useQueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/account/hooks/useAccount";
import { useUserId } from "@/account/session";
import { removeOutbox } from "@/outbox/outboxStore";
import type { RecordKind } from "@/outbox/RecordKind";
import { useServices } from "@/services/AppServices";
import { deletionStore } from "@/settings/deletionStore";
import { warnStorageFailure } from "@/storage/storedValue";
import { useStore } from "@/storage/useStore";
import { showToast } from "@/ui/feedback/Toast";

/** Longer than the timeouts of the app and of the function together. */
const MAX_REQUEST_DURATION_MS = 5 * millisecondsInMinute;

/**
 * Removes what sign-out keeps on the phone, once the session of an account ends after a request to
 * delete it. This does not depend on the response, which can be lost.
 */
export function useDeletionCleanup(kinds: RecordKind[]): void {
  const { t } = useTranslation("settings");
  const services = useServices();
  const queryClient = useQueryClient();
  const currentUserId = useUserId();
  const { dataUpdatedAt: accountLoadedAt } = useAccount();
  const { request } = useStore(deletionStore);

  const finishDeletion = useEffectEvent(async (userId: string) => {
    await removeOutbox(kinds, { queryClient, services, userId }).catch(warnStorageFailure);
    deletionStore.request = null;
    showToast(t("deletion.done"));
  });

  useEffect(() => {
    if (!request) return;
    if (request.userId !== currentUserId) {
      void finishDeletion(request.userId);
    } else if (accountLoadedAt > request.sentAt + MAX_REQUEST_DURATION_MS) {
      // The account still exists, so the request failed.
      deletionStore.request = null;
    }
  }, [request, currentUserId, accountLoadedAt]);
}
