import { useQuery } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import { type ActiveDistressAlert, isAlertActive } from "@/domain/sos/distressAlert";
import { useServices } from "@/services/AppServices";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";
import { useNow } from "@/ui/hooks/useNow";

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the active alerts sent to the user. They are persisted, for a helper who loses signal. */
export function useReceivedAlerts(): { alerts: ActiveDistressAlert[]; updatedAt: number } {
  const { backend } = useServices();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const now = useNow();
  const { data = [], dataUpdatedAt } = useQuery({
    queryKey: buildUserQueryKey(userId, "receivedDistressAlerts"),
    queryFn: () => backend.call("listReceivedDistressAlerts", null),
    enabled: userId !== null && isScreenActive,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  return { alerts: data.filter((alert) => isAlertActive(alert, now)), updatedAt: dataUpdatedAt };
}
