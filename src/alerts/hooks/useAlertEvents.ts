import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { AlertEvent } from "@/domain/alerts/event";
import type { FunctionInput } from "@/domain/api/contract";
import { useServices } from "@/services/AppServices";

const FIRST_PAGE_INPUT: FunctionInput<"listAlertEvents"> = { cursor: null };

/** Loads the user's events page by page, newest first. */
export function useAlertEvents(): UseInfiniteQueryResult<AlertEvent[]> {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: buildUserQueryKey(useUserId(), "alertEvents"),
    queryFn: ({ pageParam }) => backend.call("listAlertEvents", pageParam),
    initialPageParam: FIRST_PAGE_INPUT,
    getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
    select: ({ pages }) => pages.flatMap(({ events }) => events),
    meta: { isPersisted: true },
  });
}
