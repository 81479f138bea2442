import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy, subscribe } from "valtio/vanilla";
import type { Schema } from "yup";

import { readStoredValue, warnStorageFailure } from "@/storage/storedValue";

const restoreFunctions: (() => Promise<void>)[] = [];

/**
 * Creates a Valtio store that is saved under `key` after each change. It holds the defaults of
 * `schema` until `restoreStores` has run, and if the stored value is missing or corrupt.
 */
export function createPersistedStore<State extends object>(
  key: string,
  schema: Schema<State>,
): State {
  const store = proxy(schema.validateSync({}));
  subscribe(store, () =>
    AsyncStorage.setItem(key, JSON.stringify(store)).catch(warnStorageFailure),
  );
  restoreFunctions.push(async () => {
    Object.assign(store, (await readStoredValue(key, schema)) ?? schema.validateSync({}));
  });
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restoreFunctions.map((restoreStore) => restoreStore()));
}
