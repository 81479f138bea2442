import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { getAuth } from "firebase-admin/auth";

import { TEST_PASSWORD } from "@/dev/backend/config";
import { createDirectClient } from "@/dev/backend/directClient";
import type { PremiumStatus } from "@/domain/account/account";
import type { CallFunction } from "@/domain/api/contract";
import { buildNewUser, getUserRef } from "@/functions/firestore/users";
import type { ServerServices } from "@/functions/services/ServerServices";

export type TestUser = {
  id: string;
  email: string;
  password: string;
  pushToken: string;
  /** Calls a function as this user, in this process. */
  call: CallFunction;
};

export async function setPremiumStatus(
  userId: string,
  status: PremiumStatus,
  now: number,
): Promise<void> {
  const premiumUntil = {
    free: null,
    premium: now + 365 * millisecondsInDay,
    lapsed: now - 3 * millisecondsInDay,
  }[status];
  // A lapsed user keeps `isPremium`, as when a subscription ends without any request.
  await getUserRef(userId).update({ isPremium: status !== "free", premiumUntil });
}

/** Creates a verified Auth user with a password, and its user document with a push token. */
export async function createTestUser(
  services: ServerServices,
  status: PremiumStatus,
  email = `${randomUUID()}@example.test`,
): Promise<TestUser> {
  const now = services.clock.getTime();
  const { uid } = await getAuth().createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  const pushToken = randomUUID();
  await getUserRef(uid).set({
    ...buildNewUser({ id: uid, email, pseudonym: "Truite 4821" }, now),
    pushToken: { value: pushToken, platform: "android" },
    language: "en",
  });
  await setPremiumStatus(uid, status, now);
  return {
    id: uid,
    email,
    password: TEST_PASSWORD,
    pushToken,
    call: createDirectClient(services, { uid }),
  };
}
