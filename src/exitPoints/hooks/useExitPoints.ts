import { useQuery } from "@tanstack/react-query";
import { identity } from "es-toolkit";

import { useUserId } from "@/account/session";
import type { ExitPointInput } from "@/domain/exitPoints/exitPoint";
import { buildExitPointsKey, exitPointKind } from "@/exitPoints/exitPointKind";
import { useOutboxRecords } from "@/outbox/hooks/useOutboxRecords";
import type { WithEntry } from "@/outbox/mergeEntries";
import { useServices } from "@/services/AppServices";

export type ExitPointItem = WithEntry<ExitPointInput>;

type ExitPointsResult = {
  /** The server's exit points with the queued writes applied. */
  exitPoints: ExitPointItem[];
  /** False until the server's list has reached this phone once. */
  isLoaded: boolean;
  error: Error | null;
  refetch(): void;
};

export function useExitPoints(): ExitPointsResult {
  const { backend } = useServices();
  const userId = useUserId();
  const { data, error, refetch } = useQuery({
    queryKey: buildExitPointsKey(userId),
    queryFn: () => backend.call("listExitPoints", null),
    enabled: userId !== null,
    meta: { isPersisted: true },
  });
  const exitPoints = useOutboxRecords<ExitPointInput, ExitPointInput>(
    exitPointKind,
    data,
    identity,
  );
  return { exitPoints, isLoaded: data !== undefined, error, refetch };
}
