import { setImmediate } from "node:timers/promises";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import { noop, range } from "es-toolkit";

import { createQueryClient } from "@/api/queryClient";
import { persistQueries, restoreQueries } from "@/api/queryPersistence";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(() => AsyncStorage.clear());

/** Returns the client of a cold start, once the storage writes of the previous client have ended. */
async function startClient() {
  await setImmediate();
  const queryClient = createQueryClient();
  persistQueries(queryClient);
  await restoreQueries(queryClient);
  return queryClient;
}

function buildOptions(index: number) {
  return { queryKey: ["history", index], queryFn: () => index, meta: { isPersisted: true } };
}

function listCachedData(queryClient: QueryClient) {
  return queryClient.getQueriesData({}).map(([, data]) => data);
}

it("restores a query whose refetch failed", async () => {
  const queryClient = await startClient();
  await queryClient.prefetchQuery(buildOptions(7));

  await queryClient.prefetchQuery({
    ...buildOptions(7),
    queryFn: () => Promise.reject(new Error("Timeout")),
    staleTime: 0,
    retry: false,
  });

  expect(listCachedData(await startClient())).toEqual([7]);
});

it("does not store a query without isPersisted", async () => {
  const queryClient = await startClient();

  await queryClient.prefetchQuery({ ...buildOptions(7), meta: undefined });

  expect(listCachedData(await startClient())).toEqual([]);
});

it("does not restore a removed query", async () => {
  const queryClient = await startClient();
  await queryClient.prefetchQuery(buildOptions(7));

  queryClient.removeQueries();

  expect(listCachedData(await startClient())).toEqual([]);
});

it("restores the other queries if one is corrupt", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const queryClient = await startClient();
  await queryClient.prefetchQuery(buildOptions(7));

  await AsyncStorage.setItem('query:["history",8]', '{"queryKey":["hist');

  expect(listCachedData(await startClient())).toEqual([7]);
});

it("keeps 24 inactive queries per base key", async () => {
  const queryClient = await startClient();

  for (const index of range(30)) await queryClient.prefetchQuery(buildOptions(index));

  expect(listCachedData(await startClient())).toHaveLength(24);
});

it("restores more than 24 queries that were active", async () => {
  const queryClient = await startClient();

  for (const index of range(30))
    new QueryObserver(queryClient, buildOptions(index)).subscribe(noop);

  expect(listCachedData(await startClient())).toHaveLength(30);
});
