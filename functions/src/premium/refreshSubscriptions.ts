import { millisecondsInHour } from "date-fns/constants";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import { logError, logInfo } from "@/functions/log";
import { fetchSubscription } from "@/functions/premium/fetchSubscription";
import {
  getDueSubscriptionsQuery,
  saveSubscription,
  type SubscriptionDocument,
} from "@/functions/premium/subscriptions";
import type { ServerServices } from "@/functions/services/ServerServices";

const MAX_SUBSCRIPTIONS_PER_RUN = 1_000;
const CONCURRENCY = 20;
const RETRY_DELAY_MS = millisecondsInHour;

async function refreshSubscription(
  services: ServerServices,
  document: QueryDocumentSnapshot<SubscriptionDocument>,
  now: number,
): Promise<void> {
  const stored = document.data();
  try {
    // Postponed first, so that a receipt that keeps failing cannot fill every run.
    await document.ref.update({ nextCheckAt: now + RETRY_DELAY_MS });
    const current = await fetchSubscription(services, stored.receipt);
    const expiresAt =
      current?.userId === stored.userId ? current.expiresAt : Math.min(stored.expiresAt, now);
    await saveSubscription({ ...stored, expiresAt }, stored.receipt, now);
  } catch (error) {
    logError("subscription-refresh-failed", error);
  }
}

/** Applies the renewals and refunds that happen while the app is closed. */
export async function refreshSubscriptions(services: ServerServices): Promise<void> {
  const now = services.clock.getTime();
  const { docs } = await getDueSubscriptionsQuery(now).limit(MAX_SUBSCRIPTIONS_PER_RUN).get();
  await pMap(docs, (document) => refreshSubscription(services, document, now), {
    concurrency: CONCURRENCY,
  });
  logInfo("subscriptions-refreshed", { subscriptionCount: docs.length });
}
