import { type DeliveryStatus, getDeliveryStatus } from "@/domain/sos/deliveryStatus";
import {
  DISTRESS_LIFETIME_MS,
  getDistressState,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";

export const SEND_FAILURES = [
  "unconfirmed",
  "noPosition",
  "premiumRequired",
  "rateLimited",
] as const;

export type SendFailure = (typeof SEND_FAILURES)[number];

/** A request for help that the server has not confirmed. */
export type SendAttempt = {
  alertId: string;
  userId: string;
  message: string;
  startedAt: number;
  status: "locating" | "sending" | "notSent";
  /** The reason to show if `status` is "notSent". */
  failure: SendFailure;
};

export type SosState =
  | { status: "idle" }
  | { status: "locating" | "sending" }
  | { status: "notSent"; attempt: SendAttempt }
  | { status: DeliveryStatus; alert: SentDistressAlert; retryFailure?: SendFailure }
  | { status: "resolved" | "expired"; alert: SentDistressAlert };

/** How long a failed attempt stays on screen, and an ended alert after its `expiresAt`. */
const DISPLAY_DURATION_MS = DISTRESS_LIFETIME_MS;

/** Combines the phone's last `attempt` with the user's last `alert` on the server. */
export function getSosState(
  attempt: SendAttempt | null,
  alert: SentDistressAlert | null,
  now: number,
): SosState {
  if (attempt && attempt.status !== "notSent") return { status: attempt.status };

  // The server's alert overrides a failed attempt, of which only the response may have been lost.
  if (alert && getDistressState(alert, now) === "active") {
    return { status: getDeliveryStatus(alert), alert, retryFailure: attempt?.failure };
  }
  if (attempt && attempt.alertId !== alert?.id && now < attempt.startedAt + DISPLAY_DURATION_MS) {
    return { status: "notSent", attempt };
  }
  if (alert && now < alert.expiresAt + DISPLAY_DURATION_MS) {
    return { status: alert.state === "resolved" ? "resolved" : "expired", alert };
  }
  return { status: "idle" };
}
