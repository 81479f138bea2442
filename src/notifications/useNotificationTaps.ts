import { useQueryClient } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import { useEffect } from "react";

import type { PushTarget } from "@/domain/notifications/push";
import { useServices } from "@/services/AppServices";

function getTargetHref(target: PushTarget): Href {
  return target.type === "station"
    ? { pathname: "/station/[code]", params: { code: target.stationCode } }
    : { pathname: "/distress/[id]", params: { id: target.alertId } };
}

/** Opens the target of each tapped notification, including one that started the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      push.onOpen((target) => {
        // The push is newer than the cache, which would show the river before it changed.
        void queryClient.invalidateQueries();
        router.navigate(getTargetHref(target));
      }),
    [push, queryClient],
  );
}
