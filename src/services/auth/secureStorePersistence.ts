import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { getReactNativePersistence } from "firebase/auth";

/** iOS's default fails a token refresh that ends with the phone locked, and is copied by backups. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys contain colons and brackets, which SecureStore refuses. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, "_");
}

export const secureStorePersistence = getReactNativePersistence({
  getItem: (key) => getItemAsync(encodeKey(key)),
  setItem: (key, value) => setItemAsync(encodeKey(key), value, WRITE_OPTIONS),
  removeItem: (key) => deleteItemAsync(encodeKey(key)),
});
