import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy, ref } from "valtio/vanilla";

import { ApiError } from "@/domain/api/ApiError";
import type { CallFunction } from "@/domain/api/contract";
import type { RecordInput } from "@/outbox/entry";
import { createEntryStorage } from "@/outbox/entryStorage";
import { Outbox, type OutboxState } from "@/outbox/Outbox";
import { createSender, type RecordKind, type SendContext } from "@/outbox/RecordKind";
import { warnStorageFailure } from "@/storage/storedValue";

const SIGNED_OUT_STATE: OutboxState = { entries: [], corruptKeys: [], sendRequestCount: 0 };

/** The outbox of the signed-in account. */
export const outboxStore = proxy<{ outbox: Outbox | null; state: OutboxState }>({
  outbox: null,
  state: SIGNED_OUT_STATE,
});

export function getOutbox(): Outbox {
  if (!outboxStore.outbox) throw new ApiError("unauthenticated", "No outbox is open");
  return outboxStore.outbox;
}

function createOutbox(kinds: RecordKind[], context: SendContext): Outbox {
  return new Outbox(
    createEntryStorage(AsyncStorage, context.userId),
    Object.fromEntries(kinds.map((kind) => [kind.name, createSender(kind, context)])),
  );
}

/** Removes the entries and local files of a deleted account, whose outbox may already be closed. */
export function removeOutbox(
  kinds: RecordKind[],
  context: Omit<SendContext, "call">,
): Promise<void> {
  return createOutbox(kinds, {
    ...context,
    call: context.services.backend.call,
  }).removeAllEntries();
}

/** Makes the outbox of `context.userId` the current one, until the result is called. */
export function openOutbox(kinds: RecordKind[], context: Omit<SendContext, "call">): () => void {
  function requireOpen(): void {
    if (getOutbox() !== outbox) throw new ApiError("unauthenticated", "The outbox has been closed");
  }

  const call: CallFunction = async (name, input) => {
    requireOpen();
    const output = await context.services.backend.call(name, input);
    requireOpen();
    return output;
  };

  const outbox = createOutbox(kinds, { ...context, call });
  Object.assign(outboxStore, { outbox: ref(outbox), state: outbox.state });
  outbox.loadEntries().catch(warnStorageFailure);

  return () => {
    outbox.unloadEntries();
    Object.assign(outboxStore, { outbox: null, state: SIGNED_OUT_STATE });
  };
}

/** Resolves once `input` is stored on the phone. Rejects with `storage-failed` otherwise. */
export async function queueSave<Input extends RecordInput>(
  kind: RecordKind<Input>,
  input: NoInfer<Input>,
): Promise<void> {
  await getOutbox().enqueueWrite({ kind: kind.name, recordId: input.id, input });
}

export async function queueDeletion(kind: RecordKind, recordId: string): Promise<void> {
  await getOutbox().enqueueWrite({ kind: kind.name, recordId, input: null });
}
