import { FirebaseAuthError, getAuth, type UserRecord } from "firebase-admin/auth";

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
  throw error;
}

export function findAuthUser(email: string): Promise<UserRecord | null> {
  return getAuth().getUserByEmail(email).catch(ignoreMissingUser);
}

/** Succeeds also if the Auth user does not exist. */
export async function deleteAuthUser(userId: string): Promise<void> {
  await getAuth().deleteUser(userId).catch(ignoreMissingUser);
}
