import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { unionBy } from "es-toolkit";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { AlertSettings } from "@/domain/alerts/rule";
import { useAccess } from "@/premium/hooks/useAccess";
import { useServices } from "@/services/AppServices";

export function useAlertRules(): UseQueryResult<AlertSettings[]> {
  const { backend } = useServices();
  const access = useAccess();
  return useQuery({
    queryKey: buildUserQueryKey(useUserId(), "alertRules"),
    queryFn: () => backend.call("listAlertRules", null),
    enabled: access === "premium" || access === "lapsed",
    meta: { isPersisted: true },
  });
}

/** Returns undefined until the rules are loaded, and for a station without a rule. */
export function useAlertRule(stationCode: string): AlertSettings | undefined {
  return useAlertRules().data?.find((rule) => rule.stationCode === stationCode);
}

export function useSaveAlertRule(): UseMutationResult<AlertSettings, Error, AlertSettings> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const queryKey = buildUserQueryKey(userId, "alertRules");
  return useMutation({
    // Saves of one scope run in order, so the last flip of a switch wins.
    scope: { id: "saveAlertRule" },
    mutationFn: (settings) => backend.call("saveAlertRule", settings),
    async onSuccess(savedRule) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<AlertSettings[]>(
        queryKey,
        (rules) => rules && unionBy([savedRule], rules, (rule) => rule.stationCode),
      );
      // The server has added the station to the favourites.
      void queryClient.invalidateQueries({ queryKey: buildUserQueryKey(userId, "favourites") });
    },
  });
}
