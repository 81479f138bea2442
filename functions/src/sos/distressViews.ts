import {
  type DistressAlertDetail,
  getDistressState,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";
import type { UserContext } from "@/functions/api/context";
import type { DistressAlert } from "@/functions/sos/distressStore";

export function convertToSentAlert(alert: DistressAlert, now: number): SentDistressAlert {
  return {
    id: alert.id,
    state: getDistressState(alert, now),
    createdAt: alert.createdAt,
    expiresAt: alert.expiresAt,
    acknowledgedCount: alert.helperIds.length,
    recipientsCount: alert.recipientIds.length,
    notifiedCount: alert.notifiedIds.length,
    isNotifying: alert.pushLeaseUntil > now,
  };
}

export function convertToAlertDetail(
  alert: DistressAlert,
  { user, now }: UserContext,
): DistressAlertDetail {
  const state = getDistressState(alert, now);
  return {
    id: alert.id,
    state,
    createdAt: alert.createdAt,
    expiresAt: alert.expiresAt,
    acknowledgedCount: alert.helperIds.length,
    senderPseudonym: alert.senderPseudonym,
    position: state === "active" ? alert.position : null,
    message: state === "active" ? alert.message : null,
    isSender: alert.senderId === user.id,
    hasAcknowledged: alert.helperIds.includes(user.id),
  };
}
