import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy, subscribe } from "valtio/vanilla";
import type { Schema } from "yup";

import { warnStorageFailure } from "@/storage/storedValue";

const KEY_PREFIX = "store:";

const restoreFunctions: (() => void)[] = [];

/** Kept after `restoreStores`, because the router loads the modules that create stores later. */
let storedJsonByKey = new Map<string, string | null>();

function parseStoredState<State>(key: string, schema: Schema<State>): State {
  try {
    return schema.validateSync(JSON.parse(storedJsonByKey.get(key) ?? "{}"));
  } catch (error) {
    warnStorageFailure(error);
    return schema.validateSync({});
  }
}

/**
 * Creates a Valtio store that is saved after each change. It holds the defaults of `schema` until
 * `restoreStores` has run, and if the stored value is missing or corrupt.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: Schema<State>,
): State {
  const key = KEY_PREFIX + name;
  const store = proxy(parseStoredState(key, schema));
  subscribe(store, () =>
    AsyncStorage.setItem(key, JSON.stringify(store)).catch(warnStorageFailure),
  );
  restoreFunctions.push(() => Object.assign(store, parseStoredState(key, schema)));
  return store;
}

/** Reads the state of every store, whether it already exists or is created afterwards. */
export async function restoreStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  storedJsonByKey = new Map(await AsyncStorage.multiGet(keys));
  for (const restoreStore of restoreFunctions) restoreStore();
}
