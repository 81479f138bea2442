import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { updatePersistedQuery } from "@/api/queryPersistence";
import type { RecordInput } from "@/outbox/entry";

/** Replaces the record `id` in the cached array at `queryKey`, or removes it if `record` is null. */
export function cacheListRecord<Item extends RecordInput>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  record: Item | null,
): Promise<void> {
  return updatePersistedQuery<Item[]>(queryClient, queryKey, (records = []) => {
    const otherRecords = records.filter((other) => other.id !== id);
    return record ? [...otherRecords, record] : otherRecords;
  });
}
