import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { PreviewHistory } from "@/domain/alerts/api";
import { useServices } from "@/services/AppServices";
import { READINGS_REFRESH_MS } from "@/stations/hooks/useStations";

export function usePreviewHistory(stationCode: string): UseQueryResult<PreviewHistory> {
  const { backend } = useServices();
  return useQuery({
    queryKey: buildUserQueryKey(useUserId(), "alertPreviewHistory", stationCode),
    queryFn: () => backend.call("getAlertPreviewHistory", { stationCode }),
    staleTime: READINGS_REFRESH_MS,
  });
}
