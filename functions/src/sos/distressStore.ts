import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Timestamp,
} from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import type { MeasuredPosition } from "@/domain/geo/accuracy";
import type { UserContext } from "@/functions/api/context";
import { createConverter } from "@/functions/firestore/converter";

export type DistressAlert = {
  id: string;
  senderId: string;
  senderPseudonym: string;
  /** Cancellation erases `position` and `message`. */
  position: MeasuredPosition | null;
  message: string | null;
  /** "expired" is never stored: `getDistressState` derives it from `expiresAt`. */
  state: "active" | "resolved";
  createdAt: number;
  expiresAt: number;
  /** `notifiedIds` and `helperIds` are subsets of `recipientIds`. */
  recipientIds: string[];
  notifiedIds: string[];
  helperIds: string[];
  /** Until this time, one request has the exclusive right to send the pushes. 0 if none has. */
  pushLeaseUntil: number;
  /** The TTL of the document. */
  expireAt: Timestamp;
};

/** The collection is top-level because several users share each alert. */
export function getDistressCollection(): CollectionReference<DistressAlert> {
  return getFirestore()
    .collection("distressAlerts")
    .withConverter(createConverter<DistressAlert>());
}

export function getDistressRef(alertId: string): DocumentReference<DistressAlert> {
  return getDistressCollection().doc(alertId);
}

/** Selects the alerts that `senderId` has sent, newest first. */
export function querySentAlerts(senderId: string): Query<DistressAlert> {
  return getDistressCollection().where("senderId", "==", senderId).orderBy("expiresAt", "desc");
}

/** Selects the alerts that `recipientId` has received, newest first. */
export function queryReceivedAlerts(recipientId: string): Query<DistressAlert> {
  return getDistressCollection()
    .where("recipientIds", "array-contains", recipientId)
    .orderBy("expiresAt", "desc");
}

/** Returns the alert if the caller sent or received it. Throws `not-found` for anyone else. */
export function requireReadableAlert(
  { user, now }: UserContext,
  snapshot: DocumentSnapshot<DistressAlert>,
): DistressAlert {
  const alert = snapshot.data();
  const isParticipant = alert?.senderId === user.id || alert?.recipientIds.includes(user.id);
  if (!alert || !isParticipant || alert.expireAt.toMillis() <= now) {
    throw new ApiError("not-found", `The caller has no distress alert with id ${snapshot.id}`);
  }
  return alert;
}
