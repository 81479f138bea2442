import { getDistanceMetres, type Position } from "@/domain/geo/position";
import type { Station } from "@/domain/stations/station";

export type StationDistance = { station: Station; distanceMetres: number };

/** Returns `stations` with their distance from `origin`, nearest first. */
export function sortStationsByDistance(stations: Station[], origin: Position): StationDistance[] {
  return stations
    .map((station) => ({ station, distanceMetres: getDistanceMetres(origin, station) }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
}
