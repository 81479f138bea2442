import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { attempt, sortBy } from "es-toolkit";
import { mixed, number, object, string } from "yup";

import { ApiError, isApiErrorReason } from "@/domain/api/ApiError";
import type { OutboxEntry, Write } from "@/outbox/entry";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiRemove" | "setItem"
>;

export type StoredEntries = {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** The keys whose value is not a valid entry. */
  corruptKeys: string[];
};

export type EntryStorage = {
  getKey(write: Write): string;
  readEntries(isValidEntry: (entry: OutboxEntry) => boolean): Promise<StoredEntries>;
  /** Rejects with `storage-failed` if the phone's storage is full or unavailable. */
  writeEntry(entry: OutboxEntry): Promise<void>;
  removeEntry(entry: OutboxEntry): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
};

const KEY_PREFIX = "outbox:";

const entrySchema = object({
  kind: string().required(),
  recordId: string().required(),
  input: object({ id: string().required() }).nullable().defined(),
  queuedAt: number().required(),
  errorReason: mixed(isApiErrorReason).nullable().defined(),
}).strict();

async function readValues(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<readonly [string, string | null][]> {
  const keys = await storage.getAllKeys();
  return storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
}

/** Returns the stored text of each entry of every account. */
export async function readAllEntriesAsJson(storage: KeyValueStorage): Promise<string[]> {
  return (await readValues(storage, KEY_PREFIX)).map(([, json]) => json ?? "");
}

/** Stores each entry of `userId` under its own key, so that a write is atomic and damage is local. */
export function createEntryStorage(storage: KeyValueStorage, userId: string): EntryStorage {
  const keyPrefix = `${KEY_PREFIX}${userId}:`;

  function getKey({ kind, recordId }: Write): string {
    return `${keyPrefix}${kind}:${recordId}`;
  }

  return {
    getKey,

    async readEntries(isValidEntry) {
      const entries: OutboxEntry[] = [];
      const corruptKeys: string[] = [];
      for (const [key, json] of await readValues(storage, keyPrefix)) {
        const [, entry] = attempt(() => entrySchema.validateSync(JSON.parse(json ?? "")));
        if (entry && isValidEntry(entry)) entries.push(entry);
        else corruptKeys.push(key);
      }
      return { entries: sortBy(entries, ["queuedAt"]), corruptKeys };
    },

    async writeEntry(entry) {
      try {
        await storage.setItem(getKey(entry), JSON.stringify(entry));
      } catch (cause) {
        throw new ApiError("storage-failed", `Cannot store an entry of kind ${entry.kind}`, {
          cause,
        });
      }
    },

    removeEntry: (entry) => storage.multiRemove([getKey(entry)]),
    removeKeys: (keys) => storage.multiRemove(keys),
  };
}
