import type { Favourite } from "@/domain/favourites/favourite";

export type FavouritesApi = {
  /** Returns the caller's favourites in the caller's order. */
  listFavourites(input: null): Favourite[];
  /** Appends the station. Succeeds without a change if it is already a favourite. */
  addFavourite(input: { stationCode: string }): null;
  /** Also deletes the station's alert rule. Succeeds if neither exists. */
  removeFavourite(input: { stationCode: string }): null;
  reorderFavourites(input: { stationCodes: string[] }): null;
};
