import { Mutex, without } from "es-toolkit";
import { proxy, ref } from "valtio/vanilla";

import { type ApiErrorReason, getErrorReason } from "@/domain/api/ApiError";
import {
  isEntryRefused,
  isSameRecord,
  type OutboxEntry,
  type RecordInput,
  type Write,
} from "@/outbox/entry";
import type { EntryStorage, StoredEntries } from "@/outbox/entryStorage";

/** Sends the writes of one record kind. */
export type Sender = {
  /** Returns false for a stored input that is damaged. */
  isValidInput(input: RecordInput): boolean;
  /** Must be idempotent: a write whose response is lost is sent again. */
  sendWrite(write: Write): Promise<void>;
  /** Deletes the local files that `input` uses and `replacement` does not. */
  releaseInput(input: RecordInput, replacement: RecordInput | null): Promise<void>;
};

export type OutboxState = StoredEntries & {
  /** Counts the user's writes and retries. Each starts a send at once. */
  sendRequestCount: number;
};

/** The persisted writes of one account that the server has not confirmed, one per record. */
export class Outbox {
  readonly state = proxy<OutboxState>({ entries: [], corruptKeys: [], sendRequestCount: 0 });

  private isLoaded = false;
  private readonly storageMutex = new Mutex();
  private readonly inFlightRecordIds = new Set<string>();

  constructor(
    private readonly storage: EntryStorage,
    private readonly sendersByKind: Record<string, Sender>,
  ) {}

  /** Reads the stored entries, unless an earlier call has. */
  loadEntries(): Promise<void> {
    return runExclusive(this.storageMutex, async () => {
      if (this.isLoaded) return;
      const { entries, corruptKeys } = await this.readStoredEntries();
      Object.assign(this.state, { entries: ref(entries), corruptKeys });
      this.isLoaded = true;
    });
  }

  /** Drops the entries from memory, so that a send still in flight no longer changes the storage. */
  unloadEntries(): void {
    this.state.entries = [];
  }

  /** Replaces the record's entry with `write`. Rejects, changing nothing, if it cannot be stored. */
  enqueueWrite(write: Write): Promise<void> {
    return runExclusive(this.storageMutex, async () => {
      const sender = this.getSender(write.kind);
      const entry = { ...write, queuedAt: Date.now(), errorReason: null };
      const previousEntry = this.state.entries.find((other) => isSameRecord(other, write));
      await this.storage.writeEntry(entry);
      this.state.entries = ref([
        ...this.state.entries.filter((other) => other !== previousEntry),
        entry,
      ]);
      this.state.corruptKeys = without(this.state.corruptKeys, this.storage.getKey(entry));
      this.state.sendRequestCount++;
      if (previousEntry) await releaseInput(sender, previousEntry, write.input);
    });
  }

  /**
   * Attempts each pending entry once, including those queued meanwhile. The newest goes first, and a
   * record that another flush is sending is skipped, so that a hanging upload delays no later write.
   */
  async flushEntries(signal?: AbortSignal): Promise<void> {
    await this.loadEntries();
    const failedEntries = new Set<OutboxEntry>();
    while (!signal?.aborted) {
      const entry = this.listPendingEntries().findLast(
        (other) => !failedEntries.has(other) && !this.inFlightRecordIds.has(other.recordId),
      );
      if (!entry) return;
      this.inFlightRecordIds.add(entry.recordId);
      try {
        await this.getSender(entry.kind).sendWrite(entry);
        await this.removeEntry(entry);
      } catch (error) {
        failedEntries.add(await this.setErrorReason(entry, getErrorReason(error)));
      } finally {
        this.inFlightRecordIds.delete(entry.recordId);
      }
    }
  }

  listPendingEntries(): OutboxEntry[] {
    return this.state.entries.filter((entry) => !isEntryRefused(entry));
  }

  /** Makes a refused entry pending again. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.setErrorReason(entry, null);
    this.state.sendRequestCount++;
  }

  /** Does nothing if a later write has replaced `entry`. */
  removeEntry(entry: OutboxEntry): Promise<void> {
    return runExclusive(this.storageMutex, async () => {
      if (!this.state.entries.includes(entry)) return;
      await this.storage.removeEntry(entry);
      this.state.entries = ref(this.state.entries.filter((other) => other !== entry));
      await releaseInput(this.getSender(entry.kind), entry, null);
    });
  }

  async removeCorruptEntries(): Promise<void> {
    await this.storage.removeKeys([...this.state.corruptKeys]);
    this.state.corruptKeys = [];
  }

  /** Reads the storage again, so that it also works after `unloadEntries`. */
  removeAllEntries(): Promise<void> {
    return runExclusive(this.storageMutex, async () => {
      const { entries, corruptKeys } = await this.readStoredEntries();
      await this.storage.removeKeys([...entries.map(this.storage.getKey), ...corruptKeys]);
      Object.assign(this.state, { entries: [], corruptKeys: [] });
      for (const entry of entries) await releaseInput(this.getSender(entry.kind), entry, null);
    });
  }

  private readStoredEntries(): Promise<StoredEntries> {
    return this.storage.readEntries(({ kind, input }) => {
      const sender = this.sendersByKind[kind];
      return sender !== undefined && (input === null || sender.isValidInput(input));
    });
  }

  private setErrorReason(
    entry: OutboxEntry,
    errorReason: ApiErrorReason | null,
  ): Promise<OutboxEntry> {
    return runExclusive(this.storageMutex, async () => {
      if (entry.errorReason === errorReason || !this.state.entries.includes(entry)) return entry;
      const updatedEntry = { ...entry, errorReason };
      this.state.entries = ref(
        this.state.entries.map((other) => (other === entry ? updatedEntry : other)),
      );
      // If the reason is not stored, the entry is merely attempted again after a restart.
      await this.storage.writeEntry(updatedEntry).catch(console.warn);
      return updatedEntry;
    });
  }

  private getSender(kind: string): Sender {
    const sender = this.sendersByKind[kind];
    if (!sender) throw new Error(`No sender is registered for kind ${kind}`);
    return sender;
  }
}

async function releaseInput(
  sender: Sender,
  { input }: Write,
  replacement: RecordInput | null,
): Promise<void> {
  // A leftover file must not fail a write that has succeeded.
  if (input) await sender.releaseInput(input, replacement).catch(console.warn);
}

async function runExclusive<Result>(mutex: Mutex, task: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
