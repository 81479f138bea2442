import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { useUserId } from "@/account/session";
import { catchKind } from "@/catches/catchKind";
import { buildCatchLogQueryKey, type CatchLog, syncCatchLog } from "@/catches/catchLog";
import { applyCatchInput, type CatchItem, type LocalCatch } from "@/catches/localCatch";
import type { CatchInput } from "@/domain/catches/catch";
import { useOutboxRecords } from "@/outbox/hooks/useOutboxRecords";
import { useServices } from "@/services/AppServices";
import { READINGS_REFRESH_MS, useStations } from "@/stations/hooks/useStations";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

/** Returns the user's catches, newest first, with queued writes applied. */
export function useCatches(): { catches: CatchItem[]; query: UseQueryResult<CatchLog> } {
  const { backend } = useServices();
  const userId = useUserId();
  const stations = useStations().data;
  const query = useQuery({
    queryKey: buildCatchLogQueryKey(userId),
    queryFn: ({ client, queryKey }) =>
      syncCatchLog(backend.call, client.getQueryData<CatchLog>(queryKey)),
    enabled: userId !== null,
    // Picks up readings that the server attaches later.
    refetchInterval: useIsScreenActive() && READINGS_REFRESH_MS,
    // `syncCatchLog` keeps unchanged catches by reference, so a deep comparison would only cost time.
    structuralSharing: false,
    meta: { isPersisted: true },
  });

  const applyInput = useCallback(
    (input: CatchInput, record?: LocalCatch) => applyCatchInput(input, record, stations ?? []),
    [stations],
  );
  const items = useOutboxRecords<CatchInput, LocalCatch>(
    catchKind,
    query.data?.catches,
    applyInput,
  );
  const catches = useMemo(
    () =>
      [...items].sort(
        (first, second) => second.caughtAt - first.caughtAt || second.editedAt - first.editedAt,
      ),
    [items],
  );
  return { catches, query };
}
