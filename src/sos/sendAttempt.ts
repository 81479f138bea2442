import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { number, object, type ObjectSchema, string } from "yup";

import { type ApiErrorReason, getErrorReason } from "@/domain/api/ApiError";
import type { DistressRequest } from "@/domain/sos/distressAlert";
import { type Fix, getCurrentFix } from "@/location/fix";
import { SEND_FAILURES, type SendAttempt, type SendFailure } from "@/sos/sosState";
import { createPersistedStore } from "@/storage/persistedStore";
import { useStore } from "@/storage/useStore";

const FAILURES_BY_REASON: Partial<Record<ApiErrorReason, SendFailure>> = {
  "premium-required": "premiumRequired",
  "rate-limited": "rateLimited",
};

const attemptSchema: ObjectSchema<SendAttempt> = object({
  alertId: string().required(),
  userId: string().required(),
  message: string().defined(),
  startedAt: number().required(),
  // No request survives a restart, so a stored attempt is always restored as not sent.
  status: string<SendAttempt["status"]>()
    .required()
    .transform(() => "notSent"),
  failure: string().required().oneOf(SEND_FAILURES),
});

/** Outlives the sheet and the process, so that a failure is shown even if either has closed. */
const attemptStore = createPersistedStore(
  "distressAttempt",
  object({ attempt: attemptSchema.nullable().default(null) }),
);

export function useSendAttempt(userId: string | null): SendAttempt | null {
  const { attempt } = useStore(attemptStore);
  return attempt?.userId === userId ? attempt : null;
}

export function clearSendAttempt(): void {
  attemptStore.attempt = null;
}

/** Removes the attempt of any user but `userId`, also one that fails after its session has ended. */
export function useSendAttemptCleanup(userId: string | null): void {
  const senderId = useStore(attemptStore).attempt?.userId;
  useEffect(() => {
    if (senderId !== undefined && senderId !== userId) clearSendAttempt();
  }, [senderId, userId]);
}

/**
 * Measures the position unless `knownFix` is given, then calls `sendRequest`. Does nothing while
 * another attempt is in progress. A failed attempt is never repeated automatically.
 */
export async function runSendAttempt(
  draft: Pick<SendAttempt, "alertId" | "userId" | "message">,
  knownFix: Fix | null,
  sendRequest: (request: DistressRequest) => Promise<void>,
): Promise<void> {
  if (attemptStore.attempt && attemptStore.attempt.status !== "notSent") return;

  const startedAt = Date.now();
  function setStatus(status: SendAttempt["status"], failure: SendFailure = "unconfirmed"): void {
    attemptStore.attempt = { ...draft, startedAt, status, failure };
  }
  function reportFailure(failure: SendFailure): void {
    setStatus("notSent", failure);
    void notificationAsync(NotificationFeedbackType.Error);
  }

  setStatus("locating");
  const fix = knownFix ?? (await getCurrentFix());
  if (!fix) return reportFailure("noPosition");

  setStatus("sending");
  try {
    const position = { lat: fix.lat, lon: fix.lon, accuracyMetres: fix.accuracyMetres };
    await sendRequest({ id: draft.alertId, position, message: draft.message });
    clearSendAttempt();
  } catch (error) {
    reportFailure(FAILURES_BY_REASON[getErrorReason(error)] ?? "unconfirmed");
  }
}
