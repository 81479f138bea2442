import { getAuth } from "firebase-admin/auth";

import { codeSignInSchema } from "@/domain/account/credentials";
import { generatePseudonym } from "@/domain/account/pseudonym";
import { ApiError } from "@/domain/api/ApiError";
import { deleteAuthUser, findAuthUser } from "@/functions/account/authUsers";
import { consumeSignInCode } from "@/functions/account/signInCodes";
import type { PublicContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { enqueueDeletion } from "@/functions/deletion/deletionQueue";
import { buildNewUser, getUserRef } from "@/functions/firestore/users";

/** Returns the uid of the account of `email`, whose owner has just entered a valid code. */
async function findOrCreateAccount(email: string, now: number): Promise<string> {
  const authUser = await findAuthUser(email);
  if (authUser) {
    const user = (await getUserRef(authUser.uid).get()).data();
    if (authUser.emailVerified && user?.email === email) return user.id;

    // Firebase's public API lets anyone register any address, or move an account to it. The owner
    // gets a new uid, so that no password or token of that Auth user refers to the owner's account.
    await enqueueDeletion(authUser.uid, now);
    await deleteAuthUser(authUser.uid);
  }
  const { uid } = await getAuth().createUser({ email, emailVerified: true });
  await getUserRef(uid).create(
    buildNewUser({ id: uid, email, pseudonym: generatePseudonym() }, now),
  );
  return uid;
}

/** Sets the password and ends every existing session of the user. */
async function replacePassword(userId: string, password: string): Promise<void> {
  const { tokensValidAfterTime } = await getAuth().updateUser(userId, { password });
  if (!tokensValidAfterTime) throw new Error("The password update set no tokensValidAfterTime");
  await getUserRef(userId).update({ sessionsValidFrom: Date.parse(tokensValidAfterTime) });
}

export async function verifySignInCode(
  { now }: PublicContext,
  input: unknown,
): Promise<{ customToken: string }> {
  const { email, code, newPassword } = parseInput(codeSignInSchema, input);
  if (!(await consumeSignInCode(email, code, now))) {
    throw new ApiError("invalid-code", "code is incorrect, expired, used or out of attempts");
  }
  const userId = await findOrCreateAccount(email, now);
  if (newPassword !== null) await replacePassword(userId, newPassword);
  return { customToken: await getAuth().createCustomToken(userId) };
}
