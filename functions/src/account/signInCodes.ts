import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { millisecondsInMinute } from "date-fns/constants";
import { type DocumentReference, getFirestore, Timestamp } from "firebase-admin/firestore";

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/account/credentials";
import { createConverter } from "@/functions/firestore/converter";

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

type StoredCode = { hash: Buffer; salt: Buffer; attemptCount: number; expireAt: Timestamp };

/** A slow hash, because a fast one of six digits is reversed in under a second. */
const computeScrypt = promisify<string, Buffer, number, Buffer>(scrypt);

function getCodeRef(email: string): DocumentReference<StoredCode> {
  return getFirestore()
    .collection("signInCodes")
    .withConverter(createConverter<StoredCode>())
    .doc(createHash("sha256").update(email).digest("hex"));
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Makes `code` the only valid code of `email`. */
export async function storeSignInCode(email: string, code: string, now: number): Promise<void> {
  const salt = randomBytes(SALT_BYTE_COUNT);
  await getCodeRef(email).set({
    hash: await computeScrypt(code, salt, HASH_BYTE_COUNT),
    salt,
    attemptCount: 0,
    expireAt: Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute),
  });
}

/** Returns true and deletes the stored code if `code` matches it. Otherwise counts an attempt. */
export function consumeSignInCode(email: string, code: string, now: number): Promise<boolean> {
  const codeRef = getCodeRef(email);
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (!storedCode || storedCode.expireAt.toMillis() <= now) return false;
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return false;

    const hash = await computeScrypt(code, storedCode.salt, HASH_BYTE_COUNT);
    const isMatch = timingSafeEqual(hash, storedCode.hash);
    if (isMatch) transaction.delete(codeRef);
    else transaction.update(codeRef, { attemptCount: storedCode.attemptCount + 1 });
    return isMatch;
  });
}
