import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { drainOutbox } from "@/outbox/drainOutbox";
import { openOutbox, outboxStore } from "@/outbox/outboxStore";
import type { RecordKind } from "@/outbox/RecordKind";
import { useServices } from "@/services/AppServices";
import { useStore } from "@/storage/useStore";
import { useIsOnline } from "@/ui/hooks/useIsOnline";
import { useIsInForeground } from "@/ui/hooks/useIsScreenActive";

/** Opens the outbox of `userId`, and sends it while the app is online and in the foreground. */
export function useOutboxRunner(kinds: RecordKind[], userId: string | null): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const canSend = useIsOnline() && isInForeground;
  const { sendRequestCount } = useStore(outboxStore).state;

  useEffect(() => {
    if (userId !== null) return openOutbox(kinds, { queryClient, services, userId });
  }, [kinds, queryClient, services, userId]);

  useEffect(() => {
    if (!canSend || !outboxStore.outbox) return;
    const controller = new AbortController();
    void drainOutbox(outboxStore.outbox, controller.signal);
    return () => controller.abort();
  }, [canSend, sendRequestCount, userId]);
}
