import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Fix, getCurrentFix } from "@/location/fix";

/** Measures the position once per photo, so that walking away while typing does not move it. */
export function usePhotoFix(photoId: string | null): UseQueryResult<Fix | null> {
  return useQuery({
    queryKey: ["photoFix", photoId],
    queryFn: getCurrentFix,
    staleTime: Infinity,
    gcTime: 0,
  });
}
