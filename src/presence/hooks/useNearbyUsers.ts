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

export type NearbyUsers = {
  positions: Position[];
  /** True if `positions` is empty because requests fail, and not because nobody is nearby. */
  isUnavailable: boolean;
};

/** Returns the visible users around `center`. Makes no request while `center` is null. */
export function useNearbyUsers(center: Position | null): NearbyUsers {
  const { backend } = useServices();
  const { data, dataUpdatedAt, errorUpdatedAt, failureCount } = useQuery({
    // `center` is not in the key: it changes with each step, and the server limits the query rate.
    queryKey: buildUserQueryKey(useUserId(), "nearbyUsers"),
    queryFn: center ? () => backend.call("listNearbyUsers", roundPosition(center)) : skipToken,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isFresh = useClockSelector((now) => now - dataUpdatedAt < MAX_DOT_AGE_MS);
  if (center && data && isFresh) return { positions: data, isUnavailable: false };

  // `failureCount` covers a request that is being retried, but each refetch resets it.
  const isFailing = failureCount > 0 || errorUpdatedAt > dataUpdatedAt;
  return { positions: NO_POSITIONS, isUnavailable: center !== null && isFailing };
}
