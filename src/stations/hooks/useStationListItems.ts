import { useDeferredValue, useMemo } from "react";

import type { Position } from "@/domain/geo/position";
import type { LatestReading, LatestReadings } from "@/domain/readings/reading";
import { sortStationsByDistance } from "@/domain/stations/nearest";
import { buildSearchIndex, searchStations } from "@/domain/stations/search";
import type { Station } from "@/domain/stations/station";
import { useStationFilters } from "@/stations/stationFilters";

export type StationListItem = { station: Station; reading: LatestReading; distanceMetres?: number };

/** Returns the stations that have reported and match the filters, nearest first if `origin` is set. */
export function useStationListItems(
  stations: Station[],
  readings: LatestReadings,
  origin: Position | null,
): StationListItem[] {
  const { query, departmentCode } = useStationFilters();
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => buildSearchIndex(stations), [stations]);

  return useMemo(() => {
    const matches = searchStations(index, deferredQuery).filter(
      (station) => departmentCode === null || station.departmentCode === departmentCode,
    );
    const items = origin
      ? sortStationsByDistance(matches, origin)
      : matches.map((station) => ({ station }));
    return items.flatMap((item) => {
      const reading = readings[item.station.code];
      return reading ? [{ ...item, reading }] : [];
    });
  }, [index, deferredQuery, departmentCode, origin, readings]);
}
