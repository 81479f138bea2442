import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { orderBy } from "es-toolkit";

import { useUserId } from "@/account/session";
import type { PollutionReport } from "@/domain/reports/report";
import { useOutboxRecords } from "@/outbox/hooks/useOutboxRecords";
import { cacheListRecord } from "@/outbox/listCache";
import { buildQueuedReport, type ReportItem } from "@/reports/reportItem";
import { buildReportsQueryKey, reportKind } from "@/reports/reportKind";
import { useServices } from "@/services/AppServices";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

/** Returns the server's reports together with those in the outbox, newest first. */
export function useReports(): { reports: ReportItem[]; query: UseQueryResult<PollutionReport[]> } {
  const { backend } = useServices();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const query = useQuery({
    queryKey: buildReportsQueryKey(userId),
    queryFn: () => backend.call("listReports", null),
    enabled: userId !== null,
    meta: { isPersisted: true },
    refetchInterval: ({ state: { data } }) =>
      isScreenActive && data?.some(({ state }) => state === "queued")
        ? millisecondsInMinute
        : false,
  });
  const reports = useOutboxRecords(reportKind, query.data, buildQueuedReport);
  return { reports: orderBy(reports, ["takenAt"], ["desc"]), query };
}

export function useRetryReport(id: string): UseMutationResult<PollutionReport, Error, void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = buildReportsQueryKey(useUserId());
  return useMutation({
    mutationFn: () => backend.call("retryReport", { id }),
    onSuccess: (report) => cacheListRecord(queryClient, queryKey, id, report),
  });
}
