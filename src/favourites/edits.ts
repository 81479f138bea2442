import { uniqBy } from "es-toolkit";

import type { Favourite } from "@/domain/favourites/favourite";
import { sortByStationCodes } from "@/domain/favourites/order";
import type { Backend } from "@/services/backend/Backend";

export type FavouriteEdit =
  | { type: "add"; favourite: Favourite }
  | { type: "remove"; stationCode: string }
  | { type: "reorder"; stationCodes: string[] };

export function getStationCode({ station }: Favourite): string {
  return station.code;
}

/** Applying an edit twice changes nothing, because a refresh can already include a pending edit. */
export function applyEdit(favourites: Favourite[], edit: FavouriteEdit): Favourite[] {
  switch (edit.type) {
    case "add":
      return uniqBy([...favourites, edit.favourite], getStationCode);
    case "remove":
      return favourites.filter(({ station }) => station.code !== edit.stationCode);
    case "reorder":
      return sortByStationCodes(favourites, edit.stationCodes, getStationCode);
  }
}

export function sendEdit(backend: Backend, edit: FavouriteEdit): Promise<null> {
  switch (edit.type) {
    case "add":
      return backend.call("addFavourite", { stationCode: edit.favourite.station.code });
    case "remove":
      return backend.call("removeFavourite", { stationCode: edit.stationCode });
    case "reorder":
      return backend.call("reorderFavourites", { stationCodes: edit.stationCodes });
  }
}
