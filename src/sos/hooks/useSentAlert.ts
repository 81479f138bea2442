import { type QueryKey, useQuery, useQueryClient } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { SentDistressAlert } from "@/domain/sos/distressAlert";
import { useServices } from "@/services/AppServices";
import { useSendAttempt } from "@/sos/sendAttempt";
import { getSosState, type SosState } from "@/sos/sosState";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";
import { useNow } from "@/ui/hooks/useNow";

const REFRESH_INTERVAL_MS = 5_000;

export type SentAlertState = {
  state: SosState;
  /** The time of the last successful refresh, if a later one has failed. Otherwise null. */
  outdatedSince: number | null;
};

function buildQueryKey(userId: string | null): QueryKey {
  return buildUserQueryKey(userId, "sentDistressAlert");
}

/** Follows the user's own alert. Also polls after a failed attempt, which may have arrived. */
export function useSentAlert(): SentAlertState {
  const { backend } = useServices();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const now = useNow();
  const attempt = useSendAttempt(userId);
  const {
    data: cachedAlert = null,
    dataUpdatedAt,
    isError,
  } = useQuery({
    queryKey: buildQueryKey(userId),
    queryFn: () => backend.call("getSentDistressAlert", null),
    enabled: userId !== null && isScreenActive,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval({ state: { data = null } }) {
      const isUnconfirmed = getSosState(attempt, data, now).status === "notSent";
      return data?.state === "active" || isUnconfirmed ? REFRESH_INTERVAL_MS : false;
    },
    meta: { isPersisted: true },
  });
  // Once a refresh fails, `isNotifying` would show "sending" indefinitely, with no retry.
  const alert = cachedAlert && isError ? { ...cachedAlert, isNotifying: false } : cachedAlert;
  return { state: getSosState(attempt, alert, now), outdatedSince: isError ? dataUpdatedAt : null };
}

/** Returns a function that caches an alert that the server has just returned. */
export function useSetSentAlert(): (alert: SentDistressAlert) => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(useUserId());
  return async (alert) => {
    // A poll that started earlier would overwrite `alert` with an older state.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, alert);
  };
}
