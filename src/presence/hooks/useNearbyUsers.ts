import { skipToken, useQuery } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { Position } from "@/domain/geo/position";
import { roundPosition } from "@/domain/presence/presence";
import { useServices } from "@/services/AppServices";
import { useClockSelector } from "@/ui/hooks/useNow";

const REFRESH_INTERVAL_MS = 30_000;
const MAX_DOT_AGE_MS = 90_000;
const NO_POSITIONS: Position[] = [];

/** Returns the visible users around `center`, or none if the list could not be refreshed. */
export function useNearbyUsers(center: Position | null): Position[] {
  const { backend } = useServices();
  const { data, dataUpdatedAt } = useQuery({
    // `center` is not in the key: it changes with each step, and the server limits the query rate.
    queryKey: buildUserQueryKey(useUserId(), "nearbyUsers"),
    queryFn: center ? () => backend.call("listNearbyUsers", roundPosition(center)) : skipToken,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isFresh = useClockSelector((now) => now - dataUpdatedAt < MAX_DOT_AGE_MS);
  return center && data && isFresh ? data : NO_POSITIONS;
}
