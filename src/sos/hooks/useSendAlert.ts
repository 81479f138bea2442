import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { useUserId } from "@/account/session";
import { getDeliveryStatus } from "@/domain/sos/deliveryStatus";
import type { DistressRequest } from "@/domain/sos/distressAlert";
import type { Fix } from "@/location/fix";
import { useServices } from "@/services/AppServices";
import { useSetSentAlert } from "@/sos/hooks/useSentAlert";
import { runSendAttempt } from "@/sos/sendAttempt";

/** A retry passes the same `alertId`, so that the server creates one alert. */
export type SendAlert = (alertId: string, message: string) => void;

export function useSendAlert(knownFix: Fix | null): SendAlert {
  const { backend } = useServices();
  const userId = useUserId();
  const setSentAlert = useSetSentAlert();

  async function sendRequest(request: DistressRequest): Promise<void> {
    const alert = await backend.call("sendDistressAlert", request);
    await setSentAlert(alert);
    const isSent = alert.state === "active" && getDeliveryStatus(alert) === "sent";
    void notificationAsync(
      isSent ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  }

  return (alertId, message) => {
    if (userId !== null) void runSendAttempt({ alertId, userId, message }, knownFix, sendRequest);
  };
}
