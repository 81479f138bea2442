import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { LatestReading, LatestReadings } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { useServices } from "@/services/AppServices";

/** Half of the server's polling interval. */
export const READINGS_REFRESH_MS = 5 * millisecondsInMinute;

export function useStations(): UseQueryResult<Station[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ["stations"],
    queryFn: () => backend.fetchSnapshot("getStations"),
    staleTime: 6 * millisecondsInHour,
    meta: { isPersisted: true },
  });
}

export function useLatestReadings(): UseQueryResult<LatestReadings> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ["latestReadings"],
    queryFn: () => backend.fetchSnapshot("getLatestReadings"),
    refetchInterval: READINGS_REFRESH_MS,
    meta: { isPersisted: true },
  });
}

/** Returns undefined until the catalogue is loaded, and for a code that is not in it. */
export function useStation(stationCode: string | null): Station | undefined {
  return useStations().data?.find(({ code }) => code === stationCode);
}

export function useLatestReading(stationCode: string): LatestReading {
  return useLatestReadings().data?.[stationCode] ?? {};
}
