import { millisecondsInHour } from "date-fns/constants";
import { isEqual, pick } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";

import {
  pushRegistrationSchema,
  pushUnregistrationSchema,
} from "@/domain/notifications/registration";
import type { PublicContext, UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { enforceUserRateLimit } from "@/functions/api/rateLimit";
import { getUserRef, getUsersCollection } from "@/functions/firestore/users";

const RATE_LIMIT = { name: "registerPushToken", maxCount: 60, windowMs: millisecondsInHour };

/** Assigns the token to the caller and removes it from any other account. */
export async function registerPushToken(context: UserContext, input: unknown): Promise<null> {
  const { token, language, timeZone } = parseInput(pushRegistrationSchema, input);
  const fields = { pushToken: token, language, timeZone };
  // The app registers at every start, usually with unchanged values.
  if (isEqual(fields, pick(context.user, ["pushToken", "language", "timeZone"]))) return null;

  await enforceUserRateLimit(context, RATE_LIMIT);
  await getFirestore().runTransaction(async (transaction) => {
    const owners = await transaction.get(
      getUsersCollection().where("pushToken.value", "==", token.value),
    );
    const otherOwners = owners.docs.filter((owner) => owner.id !== context.user.id);
    for (const owner of otherOwners) transaction.update(owner.ref, { pushToken: null });
    transaction.update(getUserRef(context.user.id), fields);
  });
  return null;
}

/**
 * Needs no session, because a phone that signed out offline has none when it reconnects. The
 * token, which only that phone knows, is the credential. `userId` keeps a late request from
 * removing the token from the phone's next user.
 */
export async function unregisterPushToken(_context: PublicContext, input: unknown): Promise<null> {
  const { userId, tokenValue } = parseInput(pushUnregistrationSchema, input);
  const userRef = getUserRef(userId);
  await getFirestore().runTransaction(async (transaction) => {
    const user = (await transaction.get(userRef)).data();
    if (user?.pushToken?.value === tokenValue) transaction.update(userRef, { pushToken: null });
  });
  return null;
}
