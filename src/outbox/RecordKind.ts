import type { QueryClient } from "@tanstack/react-query";
import type { Schema } from "yup";

import type { CallFunction } from "@/domain/api/contract";
import type { RecordInput } from "@/outbox/entry";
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
  /** Deletes the local files that `input` uses and `replacement` does not. */
  releaseInput?(context: SendContext, input: Input, replacement: Input | null): void;
};

export function createSender(kind: RecordKind, context: SendContext): Sender {
  return {
    isValidInput: (input) => kind.schema.isValidSync(input),
    sendWrite: async ({ input, recordId }) =>
      input ? kind.saveRecord(context, input) : kind.deleteRecord?.(context, recordId),
    releaseInput: async (input, replacement) => kind.releaseInput?.(context, input, replacement),
  };
}
