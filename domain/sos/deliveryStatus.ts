import type { SentDistressAlert } from "@/domain/sos/distressAlert";

export type DeliveryStatus = "sending" | "sent" | "nobodyNearby" | "notNotified";

/** Returns "sent" only if a push was accepted or a recipient has acknowledged `alert`. */
export function getDeliveryStatus(alert: SentDistressAlert): DeliveryStatus {
  if (alert.notifiedCount > 0 || alert.acknowledgedCount > 0) return "sent";
  if (alert.recipientsCount === 0) return "nobodyNearby";
  return alert.isNotifying ? "sending" : "notNotified";
}
