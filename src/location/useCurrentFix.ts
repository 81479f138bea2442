import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { type Fix, getCurrentFix } from "@/location/fix";
import { useLocationPermission } from "@/location/useLocationPermission";

/** Measures the position once permitted. `data` is null if the phone could not find it. */
export function useCurrentFix(isEnabled = true): UseQueryResult<Fix | null> {
  const { status } = useLocationPermission();
  const componentId = useId();
  return useQuery({
    // With a shared key, a form would start from the position that another screen measured earlier.
    queryKey: ["currentFix", componentId],
    queryFn: getCurrentFix,
    enabled: isEnabled && status === "granted",
    gcTime: 0,
  });
}
