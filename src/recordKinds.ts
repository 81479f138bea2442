import type { RecordKind } from "@/outbox/RecordKind";

/** Everything that is written through the outbox. */
export const RECORD_KINDS: RecordKind[] = [];
