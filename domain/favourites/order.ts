import { sortBy } from "es-toolkit";
import { array, object } from "yup";

import { MAX_FAVOURITE_COUNT } from "@/domain/favourites/limits";
import { stationCodeSchema } from "@/domain/stations/station";

export const favouriteOrderSchema = object({
  stationCodes: array(stationCodeSchema).required().max(MAX_FAVOURITE_COUNT),
});

/**
 * Returns `items` in the order of `stationCodes`. Another phone can have changed the favourites
 * meanwhile, so unknown codes are ignored and unlisted items keep their order at the end.
 */
export function sortByStationCodes<Item extends object>(
  items: Item[],
  stationCodes: string[],
  getStationCode: (item: Item) => string,
): Item[] {
  const indexByCode = new Map(stationCodes.map((code, index) => [code, index]));
  return sortBy(items, [(item) => indexByCode.get(getStationCode(item)) ?? stationCodes.length]);
}
