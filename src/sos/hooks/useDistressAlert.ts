import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import { getErrorReason } from "@/domain/api/ApiError";
import type { DistressAlertDetail } from "@/domain/sos/distressAlert";
import { useServices } from "@/services/AppServices";
import { useReceivedAlerts } from "@/sos/hooks/useReceivedAlerts";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

const REFRESH_INTERVAL_MS = 5_000;

export type DistressAlertQuery = {
  alert: DistressAlertDetail | undefined;
  error: Error | null;
  /** The time of the last successful refresh, if a later one has failed. Otherwise null. */
  outdatedSince: number | null;
  refetch(): void;
};

function buildQueryKey(userId: string | null, alertId: string): QueryKey {
  return buildUserQueryKey(userId, "distressAlert", alertId);
}

/** Returns true if `error` means that the user has no alert with the requested ID. */
export function isAlertUnavailable(error: Error | null): boolean {
  return ["not-found", "invalid-input"].includes(getErrorReason(error));
}

/** Follows an alert. Until it loads, returns its copy from the persisted list of received alerts. */
export function useDistressAlert(alertId: string): DistressAlertQuery {
  const { backend } = useServices();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const received = useReceivedAlerts();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: buildQueryKey(userId, alertId),
    queryFn: () => backend.call("getDistressAlert", { id: alertId }),
    enabled: userId !== null && isScreenActive,
    staleTime: 0,
    refetchInterval({ state }) {
      const hasEnded = state.data !== undefined && state.data.state !== "active";
      return hasEnded || isAlertUnavailable(state.error) ? false : REFRESH_INTERVAL_MS;
    },
    initialData: received.alerts.find((alert) => alert.id === alertId),
    initialDataUpdatedAt: received.updatedAt,
  });
  return {
    alert: isAlertUnavailable(error) ? undefined : data,
    error,
    outdatedSince: error ? dataUpdatedAt : null,
    refetch,
  };
}

export function useAcknowledgement(
  alertId: string,
): UseMutationResult<DistressAlertDetail, Error, void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(useUserId(), alertId);
  return useMutation({
    mutationFn: () => backend.call("acknowledgeDistressAlert", { id: alertId }),
    async onSuccess(alert) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, alert);
    },
  });
}
