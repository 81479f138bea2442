import { useMemo } from "react";

import type { Position } from "@/domain/geo/position";
import { sortStationsByDistance, type StationDistance } from "@/domain/stations/nearest";
import { useLatestReadings, useStations } from "@/stations/hooks/useStations";

/** Returns the stations that have reported, nearest to `position` first. */
export function useNearestStations(position: Position | null): StationDistance[] {
  const stations = useStations().data;
  const readings = useLatestReadings().data;
  return useMemo(() => {
    if (!position || !stations) return [];
    const reportingStations = readings ? stations.filter(({ code }) => code in readings) : stations;
    return sortStationsByDistance(reportingStations, position);
  }, [position, readings, stations]);
}
