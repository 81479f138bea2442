import { millisecondsInMinute } from "date-fns/constants";
import { type CollectionReference, getFirestore } from "firebase-admin/firestore";

import { createConverter } from "@/functions/firestore/converter";
import { getUserRef } from "@/functions/firestore/users";

/** Longer than any function's timeout, so that no write for the user is still in flight. */
export const DELETION_DELAY_MS = 15 * millisecondsInMinute;

/** The document ID is the uid. */
type PendingDeletion = { nextAttemptAt: number };

export function getDeletionsCollection(): CollectionReference<PendingDeletion> {
  return getFirestore().collection("deletions").withConverter(createConverter<PendingDeletion>());
}

/** Atomically ends all access and pushes, which need the user document, and queues the rest. */
export async function enqueueDeletion(userId: string, now: number): Promise<void> {
  await getFirestore()
    .batch()
    .set(getDeletionsCollection().doc(userId), { nextAttemptAt: now + DELETION_DELAY_MS })
    .delete(getUserRef(userId))
    .commit();
}
