import { secondsToMilliseconds } from "date-fns";
import type { CallableRequest } from "firebase-functions/https";

import { getUserRef, type User } from "@/functions/firestore/users";

/**
 * Returns the user that `auth` identifies, or null if it is not a valid session. `onCall` accepts
 * the unexpired token of a deleted user or a revoked session, so the user document decides.
 */
export async function findCaller(auth: CallableRequest["auth"]): Promise<User | null> {
  if (!auth?.token.email_verified) return null;
  const user = (await getUserRef(auth.uid).get()).data();
  if (!user || secondsToMilliseconds(auth.token.auth_time) < user.sessionsValidFrom) return null;
  if (auth.token.email && auth.token.email !== user.email) return null;
  return user;
}
