import { useMemo } from "react";

import type { OutboxEntry, RecordInput } from "@/outbox/entry";
import { mergeEntries, type WithEntry } from "@/outbox/mergeEntries";
import { outboxStore } from "@/outbox/outboxStore";
import type { RecordKind } from "@/outbox/RecordKind";
import { useStore } from "@/storage/useStore";

/** Returns the server's `records` with the queued writes of `kind` applied. New records come last. */
export function useOutboxRecords<Input extends RecordInput, Item extends RecordInput>(
  kind: RecordKind<Input>,
  records: readonly Item[] | undefined,
  applyInput: (input: Input, record: Item | undefined) => Item,
): WithEntry<Item>[] {
  const { entries } = useStore(outboxStore).state;
  return useMemo(() => {
    const kindEntries = entries.filter(
      (entry): entry is OutboxEntry<Input> => entry.kind === kind.name,
    );
    return mergeEntries(records ?? [], kindEntries, applyInput);
  }, [applyInput, entries, kind, records]);
}
