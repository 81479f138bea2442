import { useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useCalendars } from "expo-localization";
import { useEffect } from "react";

import { useUserId } from "@/account/session";
import { useLanguage } from "@/i18n/language";
import { isStoredPushToken, syncPushRegistration } from "@/notifications/pushRegistration";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { useServices } from "@/services/AppServices";

/** Keeps the push registration in step with the session, the permission and the phone's locale. */
export function usePushRegistration(): void {
  const services = useServices();
  const [calendar] = useCalendars();
  const userId = useUserId();
  const { status: permissionStatus } = useNotificationPermission();
  const settings = {
    // A phone that shows no notification must not count as notified of a distress alert.
    userId: permissionStatus === "granted" ? userId : null,
    language: useLanguage(),
    timeZone: calendar.timeZone ?? "Europe/Paris",
  };

  // A query, so that it also runs on reconnection and on each return to the app.
  const { refetch } = useQuery({
    queryKey: ["pushRegistration", settings],
    queryFn: () => syncPushRegistration(services, settings).then(() => null),
    enabled: permissionStatus !== undefined,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === "error" && millisecondsInMinute,
  });

  useEffect(
    () =>
      services.push.onTokenChange((token) => {
        // Each `register` call also emits this event, so an unchanged token must not refetch.
        if (settings.userId !== null && !isStoredPushToken(token.value)) void refetch();
      }),
    [services.push, settings.userId, refetch],
  );
}
