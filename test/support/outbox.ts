import { createEntryStorage } from "@/outbox/entryStorage";
import { Outbox } from "@/outbox/Outbox";
import { createMemoryStorage } from "@/test/support/memoryStorage";

export function buildSave(id: string, text = "first") {
  return { kind: "note", recordId: id, input: { id, text } };
}

export function buildDeletion(id: string) {
  return { kind: "note", recordId: id, input: null };
}

/** Starts an outbox for the kind "note". Passing an earlier outbox's `storage` restarts the app. */
export async function startOutbox({ storage = createMemoryStorage(), userId = "user-1" } = {}) {
  const sender = {
    isValidInput: (input: object) => "text" in input,
    sendWrite: jest.fn().mockResolvedValue(undefined),
    releaseInput: jest.fn().mockResolvedValue(undefined),
  };
  const outbox = new Outbox(createEntryStorage(storage, userId), { note: sender });
  await outbox.loadEntries();
  return { outbox, sender, storage };
}
