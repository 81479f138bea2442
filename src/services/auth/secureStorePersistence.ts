import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { getReactNativePersistence } from "firebase/auth";

/** Firebase's keys contain colons and brackets, which SecureStore refuses. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, "_");
}

export const secureStorePersistence = getReactNativePersistence({
  getItem: (key) => getItemAsync(encodeKey(key)),
  setItem: (key, value) => setItemAsync(encodeKey(key), value),
  removeItem: (key) => deleteItemAsync(encodeKey(key)),
});
