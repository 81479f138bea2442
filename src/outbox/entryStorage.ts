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

const entrySchema = object({
  kind: string().required(),
  recordId: string().required(),
  input: object({ id: string().required() }).nullable().defined(),
  queuedAt: number().required(),
  errorReason: mixed(isApiErrorReason).nullable().defined(),
}).strict();

/** Stores each entry of `userId` under its own key, so that a write is atomic and damage is local. */
export function createEntryStorage(storage: KeyValueStorage, userId: string): EntryStorage {
  const keyPrefix = `outbox:${userId}:`;

  function getKey({ kind, recordId }: Write): string {
    return `${keyPrefix}${kind}:${recordId}`;
  }

  return {
    getKey,

    async readEntries(isValidEntry) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries: OutboxEntry[] = [];
      const corruptKeys: string[] = [];
      for (const [key, json] of await storage.multiGet(keys)) {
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
