import AsyncStorage from "@react-native-async-storage/async-storage";

import { AUTH_USER } from "@/test/support/app/fakeAuth";

/** Returns every stored key and value that names the signed-in user. */
export async function listStoredUserData() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return items.flat().filter((text) => text?.includes(AUTH_USER.id));
}

/** Stores a deletion that the server refused, so that it stays in the outbox of `userId`. */
export async function storeOutboxEntry(userId: string) {
  const entry = {
    kind: "exitPoint",
    recordId: "1",
    input: null,
    queuedAt: 0,
    errorReason: "premium-required",
  };
  const key = `outbox:${userId}:exitPoint:1`;
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  return key;
}
