import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import { useServices } from "@/services/AppServices";

export function useStationWeather(stationCode: string): UseQueryResult<WeatherSnapshot | null> {
  const { backend } = useServices();
  return useQuery({
    queryKey: buildUserQueryKey(useUserId(), "stationWeather", stationCode),
    queryFn: () => backend.call("getStationWeather", { stationCode }),
    staleTime: 15 * millisecondsInMinute,
  });
}
