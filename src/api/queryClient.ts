import { onlineManager, QueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";

import { isTransientError } from "@/domain/api/ApiError";

/**
 * With `networkMode: "always"`, a request made offline fails with `network` instead of pausing, so
 * no screen waits silently and no mutation runs later than the user expects.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: millisecondsInMinute,
        // `persistQueries` evicts by count instead.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
