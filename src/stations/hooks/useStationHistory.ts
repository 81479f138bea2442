import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { HistoryRange, StationHistory } from "@/domain/readings/history";
import { useServices } from "@/services/AppServices";
import { READINGS_REFRESH_MS } from "@/stations/hooks/useStations";

export function useStationHistory(
  stationCode: string,
  range: HistoryRange,
): UseQueryResult<StationHistory> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ["stationHistory", stationCode, range],
    queryFn: () => backend.call("getStationHistory", { stationCode, range }),
    refetchInterval: READINGS_REFRESH_MS,
    meta: { isPersisted: true },
  });
}
