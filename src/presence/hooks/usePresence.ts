import { useAccount } from "@/account/hooks/useAccount";
import type { Position } from "@/domain/geo/position";
import { useAccess } from "@/premium/hooks/useAccess";
import { type NearbyUsers, useNearbyUsers } from "@/presence/hooks/useNearbyUsers";
import { usePresenceReports } from "@/presence/hooks/usePresenceReports";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

/**
 * Returns the dots around `position`, and reports `position` if visibility is on. Makes requests
 * only for a premium user, while the screen is focused and the app is in the foreground.
 */
export function usePresence(position: Position | null): NearbyUsers {
  const isPremium = useAccess() === "premium";
  const isScreenActive = useIsScreenActive();
  const isVisible = useAccount().data?.visibleToOthers;
  const activePosition = isPremium && isScreenActive ? position : null;

  usePresenceReports(isVisible ? activePosition : null);
  return useNearbyUsers(activePosition);
}
