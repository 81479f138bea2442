import type { QueryClient } from "@tanstack/react-query";
import type { Schema } from "yup";

import { getErrorReason } from "@/domain/api/ApiError";
import type { CallFunction } from "@/domain/api/contract";
import { isRefusalReason, type RecordInput } from "@/outbox/entry";
import type { Sender } from "@/outbox/Outbox";
import type { AppServices } from "@/services/AppServices";

export type SendContext = {
  /** Rejects once `userId` has signed out, so that no write reaches another account. */
  call: CallFunction;
  queryClient: QueryClient;
  services: AppServices;
  userId: string;
};

/** What a feature declares to send its records through the outbox. */
export type RecordKind<Input extends RecordInput = RecordInput> = {
  /** Part of the storage key: renaming it makes stored entries unreadable. */
  name: string;
  /** Accepts exactly the values of `Input`. */
  schema: Pick<Schema, "isValidSync">;
  /** Sends `input`, then caches the server's record. Must be idempotent. */
  saveRecord(context: SendContext, input: Input): Promise<void>;
  /** Omitted for records that cannot be deleted. */
  deleteRecord?(context: SendContext, id: string): Promise<void>;
  /** Returns true if the server's cached list has the record. Needed with `deleteRecord`. */
  isRecordCached?(context: SendContext, id: string): boolean;
  /** Deletes the local files that `input` uses and `replacement` does not. */
  releaseInput?(context: SendContext, input: Input, replacement: Input | null): void;
};

async function sendDeletion(kind: RecordKind, context: SendContext, id: string): Promise<void> {
  try {
    await kind.deleteRecord?.(context, id);
  } catch (error) {
    // A record that never reached the server needs no deletion, and has no row to show a refusal.
    const isUnneeded =
      isRefusalReason(getErrorReason(error)) && !kind.isRecordCached?.(context, id);
    if (!isUnneeded) throw error;
  }
}

export function createSender(kind: RecordKind, context: SendContext): Sender {
  return {
    isValidInput: (input) => kind.schema.isValidSync(input),
    sendWrite: async ({ input, recordId }) =>
      input ? kind.saveRecord(context, input) : sendDeletion(kind, context, recordId),
    releaseInput: async (input, replacement) => kind.releaseInput?.(context, input, replacement),
  };
}
