import { type ApiErrorReason, isTransientReason } from "@/domain/api/ApiError";

/** What the user entered for a record. `id` is generated on the phone. */
export type RecordInput = { id: string };

/** The latest write to one record. */
export type Write<Input extends RecordInput = RecordInput> = {
  kind: string;
  recordId: string;
  /** Null for a deletion. */
  input: Input | null;
};

export type OutboxEntry<Input extends RecordInput = RecordInput> = Write<Input> & {
  queuedAt: number;
  /** Why the last attempt failed; null before the first attempt. */
  errorReason: ApiErrorReason | null;
};

export function isRefusalReason(reason: ApiErrorReason): boolean {
  // A request has no token when the token's refresh fails, so `unauthenticated` is not final.
  return reason !== "unauthenticated" && !isTransientReason(reason);
}

/** Returns true if the server refused `entry`, which is then sent again only on request. */
export function isEntryRefused({ errorReason }: OutboxEntry): boolean {
  return errorReason !== null && isRefusalReason(errorReason);
}

export function isSameRecord(first: Write, second: Write): boolean {
  return first.kind === second.kind && first.recordId === second.recordId;
}
