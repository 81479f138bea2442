import type { CallableRequest } from "firebase-functions/https";

import { getUserRef, type User } from "@/functions/firestore/users";

/**
 * Returns the user that `auth` identifies, or null if it is not a valid session. `onCall` accepts
 * the unexpired token of a deleted user, so the user document decides.
 */
export async function findCaller(auth: CallableRequest["auth"]): Promise<User | null> {
  if (!auth?.token.email_verified) return null;
  const snapshot = await getUserRef(auth.uid).get();
  return snapshot.data() ?? null;
}
