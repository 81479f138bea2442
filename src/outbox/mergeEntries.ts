import { isEntryRefused, type OutboxEntry, type RecordInput } from "@/outbox/entry";

/** A record as the phone shows it. `entry` is null once the server has confirmed it. */
export type WithEntry<Item> = Item & { entry: OutboxEntry | null };

/**
 * Applies `entries` to the server's `records`. `applyInput` predicts the record that the server will
 * store. A record whose deletion was refused stays visible, so that the refusal can be shown.
 */
export function mergeEntries<Input extends RecordInput, Item extends RecordInput>(
  records: readonly Item[],
  entries: readonly OutboxEntry<Input>[],
  applyInput: (input: Input, record: Item | undefined) => Item,
): WithEntry<Item>[] {
  const itemsById = new Map<string, WithEntry<Item>>(
    records.map((record) => [record.id, { ...record, entry: null }]),
  );
  for (const entry of entries) {
    const record = itemsById.get(entry.recordId);
    if (entry.input) itemsById.set(entry.recordId, { ...applyInput(entry.input, record), entry });
    else if (record && isEntryRefused(entry)) itemsById.set(entry.recordId, { ...record, entry });
    else itemsById.delete(entry.recordId);
  }
  return [...itemsById.values()];
}
