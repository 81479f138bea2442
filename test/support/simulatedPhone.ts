import AsyncStorage from "@react-native-async-storage/async-storage";

import { createQueryClient } from "@/api/queryClient";
import { restoreQueries } from "@/api/queryPersistence";
import { catchKind } from "@/catches/catchKind";
import { buildCatchLogQueryKey, type CatchLog } from "@/catches/catchLog";
import type { TestUser } from "@/dev/seed/users";
import { ApiError } from "@/domain/api/ApiError";
import { getOutbox, openOutbox } from "@/outbox/outboxStore";
import { createFakePhotoService } from "@/test/support/fakePhotoService";

/** What happens to one request. A function runs while the response is on its way. */
export type RequestOutcome =
  "answered" | "disconnected" | "response-lost" | "delayed" | (() => Promise<void>);

/** Runs the app's outbox, catch sender and query cache without React, on an unreliable network. */
export async function startSimulatedPhone(user: TestUser) {
  const photos = createFakePhotoService();
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let outcomes: RequestOutcome[] = [];
  let queryClient = createQueryClient();
  let closeOutbox: (() => void) | undefined;

  async function callFunction(name, input) {
    const outcome = outcomes.shift() ?? "answered";
    if (outcome === "delayed") delayedRequests.push(() => user.call(name, input));
    if (outcome === "delayed" || outcome === "disconnected") throw new ApiError("network", outcome);
    const output = await user.call(name, input);
    if (outcome === "response-lost") throw new ApiError("network", outcome);
    if (outcome !== "answered") await outcome();
    return output;
  }

  async function restartApp() {
    closeOutbox?.();
    queryClient = createQueryClient();
    await restoreQueries(queryClient);
    closeOutbox = openOutbox([catchKind], {
      queryClient,
      services: { backend: { call: callFunction }, photos },
      userId: user.id,
    });
    await getOutbox().loadEntries();
  }

  await AsyncStorage.clear();
  await restartApp();
  return {
    photos,
    restartApp,
    /** Requests beyond `requestOutcomes` are answered. */
    async flushOutbox(requestOutcomes: RequestOutcome[] = []) {
      outcomes = [...requestOutcomes];
      await getOutbox().flushEntries();
    },
    /** Lets the requests that timed out on the phone reach the server after all. */
    async deliverDelayedRequests() {
      for (const sendRequest of delayedRequests.splice(0))
        await Promise.allSettled([sendRequest()]);
    },
    listCachedCatches: () =>
      queryClient.getQueryData<CatchLog>(buildCatchLogQueryKey(user.id))?.catches ?? [],
  };
}
