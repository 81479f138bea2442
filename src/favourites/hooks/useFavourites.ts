import {
  type QueryKey,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { Favourite } from "@/domain/favourites/favourite";
import type { Station } from "@/domain/stations/station";
import { applyEdit, type FavouriteEdit } from "@/favourites/edits";
import { useServices } from "@/services/AppServices";
import { READINGS_REFRESH_MS } from "@/stations/hooks/useStations";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

type FavouritesResult = Pick<UseQueryResult<Favourite[]>, "data" | "error" | "refetch">;

/** The key of the favourites query, and of the mutations that edit it. */
export function buildFavouritesKey(userId: string | null): QueryKey {
  return buildUserQueryKey(userId, "favourites");
}

/**
 * Returns the server's favourites with the pending edits applied on top. A refused edit therefore
 * disappears by itself, and never reaches the phone's storage.
 */
export function useFavourites(): FavouritesResult {
  const { backend } = useServices();
  const userId = useUserId();
  const { data, error, refetch } = useQuery({
    queryKey: buildFavouritesKey(userId),
    queryFn: () => backend.call("listFavourites", null),
    enabled: useIsScreenActive() && userId !== null,
    refetchInterval: READINGS_REFRESH_MS,
    meta: { isPersisted: true },
  });
  const pendingEdits = useMutationState({
    filters: { mutationKey: buildFavouritesKey(userId), status: "pending" },
    // Only `useEditFavourites` creates mutations with this key.
    select: ({ state }) => state.variables as FavouriteEdit,
  });
  return { data: data && pendingEdits.reduce(applyEdit, data), error, refetch };
}

/** Returns the favourite stations in the user's order; empty until they are loaded. */
export function useFavouriteStations(): Station[] {
  return useFavourites().data?.map(({ station }) => station) ?? [];
}
