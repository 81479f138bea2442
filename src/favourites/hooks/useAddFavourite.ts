import { getErrorReason } from "@/domain/api/ApiError";
import { MAX_FREE_FAVOURITE_COUNT } from "@/domain/favourites/limits";
import { getPrimaryQuantity } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import type { FavouriteEdit } from "@/favourites/edits";
import { useEditFavourites } from "@/favourites/hooks/useEditFavourites";
import { useFavouriteStations } from "@/favourites/hooks/useFavourites";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { useStationHistory } from "@/stations/hooks/useStationHistory";
import { useLatestReading } from "@/stations/hooks/useStations";

/** Returns a function that adds `station`, after Sign-in and the Paywall where they are needed. */
export function useAddFavourite(station: Station): () => void {
  const editFavourites = useEditFavourites();
  const otherStations = useFavouriteStations().filter(({ code }) => code !== station.code);
  const latestReading = useLatestReading(station.code);
  const { data: history } = useStationHistory(station.code, "24h");

  const points = history?.[getPrimaryQuantity(latestReading)] ?? [];
  const edit: FavouriteEdit = {
    type: "add",
    favourite: { station, latestReading, points, weather: null },
  };
  const addWithPremium = useGatedAction("premium", () => editFavourites(edit));

  return useGatedAction("account", () => {
    if (otherStations.length >= MAX_FREE_FAVOURITE_COUNT) return addWithPremium();
    editFavourites(edit, {
      // The count is unknown just after sign-in, and outdated after an edit on another phone.
      onError(error) {
        if (getErrorReason(error) === "favourite-limit") addWithPremium();
      },
    });
  });
}
