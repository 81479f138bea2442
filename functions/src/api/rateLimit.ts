import { createHash } from "node:crypto";

import { type DocumentReference, getFirestore, Timestamp } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import type { UserContext } from "@/functions/api/context";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

export type RateLimit = { name: string; maxCount: number; windowMs: number };

type RateCounter = { count: number; expireAt: Timestamp };

async function incrementCounter(
  counterRef: DocumentReference<RateCounter>,
  { name, maxCount, windowMs }: RateLimit,
  now: number,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const counter = (await transaction.get(counterRef)).data();
    if (!counter || counter.expireAt.toMillis() <= now) {
      transaction.set(counterRef, { count: 1, expireAt: Timestamp.fromMillis(now + windowMs) });
    } else if (counter.count < maxCount) {
      transaction.update(counterRef, { count: counter.count + 1 });
    } else {
      throw new ApiError("rate-limited", `${name} allows ${maxCount} requests per ${windowMs} ms`);
    }
  });
}

/** Counts one request of the caller against `limit`, or throws `rate-limited`. */
export function enforceUserRateLimit({ user, now }: UserContext, limit: RateLimit): Promise<void> {
  const counterRef = getUserCollection<RateCounter>(user.id, "rateLimits").doc(limit.name);
  return incrementCounter(counterRef, limit, now);
}

/** Counts one request for `key`, such as an e-mail or IP address, which is stored only hashed. */
export function enforceKeyRateLimit(key: string, limit: RateLimit, now: number): Promise<void> {
  const counterRef = getFirestore()
    .collection("rateLimits")
    .withConverter(createConverter<RateCounter>())
    .doc(createHash("sha256").update(`${limit.name}:${key}`).digest("hex"));
  return incrementCounter(counterRef, limit, now);
}
