import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { orderBy } from "es-toolkit";
import { array, mixed, number, object } from "yup";

import { getBaseQueryKey } from "@/api/queryKeys";
import { removeChunkedText, writeChunkedText } from "@/storage/chunkedText";
import { readStoredValue, warnStorageFailure } from "@/storage/storedValue";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { /** Keeps the query's data across restarts. */ isPersisted: boolean };
  }
}

const KEY_PREFIX = "query:";
const MAX_QUERIES_PER_BASE_KEY = 24;

const storedQuerySchema = object({
  queryKey: array().required(),
  data: mixed().nullable().defined(),
  updatedAt: number().required(),
});

function saveQuery({ queryHash, queryKey, state }: Query): Promise<void> {
  const storedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  return writeChunkedText(KEY_PREFIX + queryHash, JSON.stringify(storedQuery));
}

function evictOldestQueries(queryClient: QueryClient, { queryKey }: Query): void {
  const cache = queryClient.getQueryCache();
  const queries = cache.findAll({ queryKey: getBaseQueryKey(queryKey), type: "inactive" });
  orderBy(queries, [({ state }) => state.dataUpdatedAt], ["desc"])
    .slice(MAX_QUERIES_PER_BASE_KEY)
    .forEach((query) => cache.remove(query));
}

/**
 * Mirrors each persisted query to a storage key of its own, until the result is called.
 * react-query's persister is not used: it drops a query whose refetch failed, and rewrites the
 * whole cache under one key, which Android limits to 2 MB.
 */
export function persistQueries(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (event.type === "removed") {
      removeChunkedText(KEY_PREFIX + query.queryHash).catch(warnStorageFailure);
    } else if (event.type === "updated" && event.action.type === "success") {
      // Only a fetch evicts: during `restoreQueries`, no query is active yet.
      if (!event.action.manual) evictOldestQueries(queryClient, query);
      if (query.meta?.isPersisted) saveQuery(query).catch(warnStorageFailure);
    }
  });
}

export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const storedQueries = await Promise.all(
    keys.map((key) => readStoredValue(key, storedQuerySchema)),
  );
  for (const { queryKey, data, updatedAt } of storedQueries.filter((query) => query !== null)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

/** Applies a write that the server has confirmed. Resolves once the result would survive a restart. */
export async function updatePersistedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data | undefined) => Data,
): Promise<void> {
  // A response that was requested before the write would undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, updateData);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query) await saveQuery(query).catch(warnStorageFailure);
  void queryClient.invalidateQueries({ queryKey });
}
