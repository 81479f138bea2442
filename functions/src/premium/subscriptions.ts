import { millisecondsInDay } from "date-fns/constants";
import { getFirestore, type Query } from "firebase-admin/firestore";

import { type Account, getPremiumStatus } from "@/domain/account/account";
import { resetBaselines } from "@/functions/alerts/resetBaselines";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection, getUserRef } from "@/functions/firestore/users";
import type { Subscription } from "@/functions/services/ServerServices";

const COLLECTION_NAME = "subscriptions";

/** How long after its expiry a store can still renew a subscription by retrying the payment. */
const PAYMENT_RETRY_PERIOD_MS = 60 * millisecondsInDay;

export type SubscriptionDocument = Subscription & {
  receipt: string;
  /** When `refreshSubscriptions` next verifies `receipt`; null once it cannot renew. */
  nextCheckAt: number | null;
};

type Entitlement = Pick<Account, "isPremium" | "premiumUntil">;

function getNextCheckTime(expiresAt: number, now: number): number | null {
  if (expiresAt > now) return Math.min(expiresAt, now + millisecondsInDay);
  return now - expiresAt < PAYMENT_RETRY_PERIOD_MS ? now + millisecondsInDay : null;
}

export function getDueSubscriptionsQuery(now: number): Query<SubscriptionDocument> {
  return getFirestore()
    .collectionGroup(COLLECTION_NAME)
    .withConverter(createConverter<SubscriptionDocument>())
    .where("nextCheckAt", "<=", now)
    .orderBy("nextCheckAt");
}

/**
 * Stores a verified subscription and updates its user's entitlement. The latest expiry among the
 * user's subscriptions counts, so an old receipt from one store cannot end a plan from another.
 */
export async function saveSubscription(
  subscription: Subscription,
  receipt: string,
  now: number,
): Promise<Entitlement> {
  const { id, userId, expiresAt } = subscription;
  const collection = getUserCollection<SubscriptionDocument>(userId, COLLECTION_NAME);
  const subscriptionRef = collection.doc(encodeURIComponent(id));
  const nextCheckAt = getNextCheckTime(expiresAt, now);

  const user = (await getUserRef(userId).get()).data();
  // An alert must not compare the first reading after a lapse with a baseline from before it.
  if (user && getPremiumStatus(user, now) === "lapsed" && expiresAt > now) {
    await resetBaselines(userId);
  }

  return getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collection);
    const otherExpiryTimes = docs
      .filter((document) => document.id !== subscriptionRef.id)
      .map((document) => document.data().expiresAt);
    const premiumUntil = Math.max(expiresAt, ...otherExpiryTimes);
    const entitlement = { isPremium: premiumUntil > now, premiumUntil };

    transaction.set(subscriptionRef, { id, userId, expiresAt, receipt, nextCheckAt });
    transaction.update(getUserRef(userId), entitlement);
    return entitlement;
  });
}
