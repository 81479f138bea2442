import { millisecondsInDay } from "date-fns/constants";
import { difference, union } from "es-toolkit";
import { getFirestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import {
  DISTRESS_LIFETIME_MS,
  type DistressRequest,
  getDistressState,
} from "@/domain/sos/distressAlert";
import type { UserContext } from "@/functions/api/context";
import { type DistressAlert, getDistressRef, querySentAlerts } from "@/functions/sos/distressStore";

const MAX_RECIPIENT_COUNT = 200;
const MAX_RECENT_ALERT_COUNT = 10;
const RETENTION_MS = millisecondsInDay;

/** Longer than the 5 s timeout of the pushes, which run in parallel. */
const PUSH_LEASE_MS = 15_000;

type SaveResult = {
  alert: DistressAlert;
  /** The recipients that the caller must notify. If there are any, it holds the push lease. */
  pendingIds: string[];
};

function buildAlert({ user, now }: UserContext, alertId: string): DistressAlert {
  return {
    id: alertId,
    senderId: user.id,
    senderPseudonym: user.pseudonym,
    position: null,
    message: null,
    state: "active",
    createdAt: now,
    expiresAt: now + DISTRESS_LIFETIME_MS,
    recipientIds: [],
    notifiedIds: [],
    helperIds: [],
    pushLeaseUntil: 0,
    expireAt: Timestamp.fromMillis(now + RETENTION_MS),
  };
}

/** Returns the caller's active alert, else the ended alert `alertId`, else a new alert. */
async function findOrBuildAlert(
  transaction: Transaction,
  context: UserContext,
  alertId: string,
): Promise<DistressAlert> {
  const { user, now } = context;
  const recentAlerts = await transaction.get(querySentAlerts(user.id).where("expiresAt", ">", now));
  const activeAlert = recentAlerts.docs.find((document) => document.data().state === "active");
  if (activeAlert) return activeAlert.data();

  const storedAlert = (await transaction.get(getDistressRef(alertId))).data();
  if (storedAlert?.senderId === user.id) return storedAlert;
  if (storedAlert) throw new ApiError("invalid-input", `id ${alertId} is already in use`);

  if (recentAlerts.size >= MAX_RECENT_ALERT_COUNT) {
    throw new ApiError("rate-limited", `A user may send ${MAX_RECENT_ALERT_COUNT} alerts in 2 h`);
  }
  return buildAlert(context, alertId);
}

/** Stores `request` as the caller's only active alert, with `nearbyUserIds` as recipients. */
export function saveDistressAlert(
  context: UserContext,
  request: DistressRequest,
  nearbyUserIds: string[],
): Promise<SaveResult> {
  const { now } = context;
  return getFirestore().runTransaction(async (transaction) => {
    const currentAlert = await findOrBuildAlert(transaction, context, request.id);
    if (getDistressState(currentAlert, now) !== "active" || currentAlert.pushLeaseUntil > now) {
      return { alert: currentAlert, pendingIds: [] };
    }

    const recipientIds = union(currentAlert.recipientIds, nearbyUserIds).slice(
      0,
      MAX_RECIPIENT_COUNT,
    );
    const pendingIds = difference(recipientIds, currentAlert.notifiedIds);
    const alert = {
      ...currentAlert,
      position: request.position,
      message: request.message || currentAlert.message,
      recipientIds,
      pushLeaseUntil: pendingIds.length > 0 ? now + PUSH_LEASE_MS : 0,
    };
    transaction.set(getDistressRef(alert.id), alert);
    return { alert, pendingIds };
  });
}
