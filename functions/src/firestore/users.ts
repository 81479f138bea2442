import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  getFirestore,
} from "firebase-admin/firestore";

import type { Account } from "@/domain/account/account";
import type { Language } from "@/domain/language";
import type { PushToken } from "@/domain/notifications/push";
import { createConverter } from "@/functions/firestore/converter";

export type User = Account & {
  /** The address that created the account. Firebase's public API can change the Auth user's. */
  email: string;
  pushToken: PushToken | null;
  /** The language and IANA time zone in which pushes are written. */
  language: Language;
  timeZone: string;
  /** A session that began before this time, on Firebase Auth's clock, is revoked. */
  sessionsValidFrom: number;
};

export function buildNewUser(
  identity: Pick<User, "id" | "email" | "pseudonym">,
  now: number,
): User {
  return {
    ...identity,
    createdAt: now,
    isPremium: false,
    premiumUntil: null,
    visibleToOthers: false,
    pushToken: null,
    language: "fr",
    timeZone: "Europe/Paris",
    sessionsValidFrom: 0,
  };
}

export function getUsersCollection(): CollectionReference<User> {
  return getFirestore().collection("users").withConverter(createConverter<User>());
}

export function getUserRef(userId: string): DocumentReference<User> {
  return getUsersCollection().doc(userId);
}

/** Returns the collection `name` under the user's document. Account deletion removes it. */
export function getUserCollection<Data extends DocumentData>(
  userId: string,
  name: string,
): CollectionReference<Data> {
  return getUserRef(userId).collection(name).withConverter(createConverter<Data>());
}
