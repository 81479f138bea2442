import type { QueryKey } from "@tanstack/react-query";

import { buildUserQueryKey } from "@/api/queryKeys";
import type { CallFunction } from "@/domain/api/contract";
import type { CatchChange } from "@/domain/catches/api";
import type { Catch } from "@/domain/catches/catch";

/** The phone's copy of the server's catches. It includes every change up to `revision`. */
export type CatchLog = { revision: number; catches: Catch[] };

export const EMPTY_CATCH_LOG: CatchLog = { revision: 0, catches: [] };

export function buildCatchLogQueryKey(userId: string | null): QueryKey {
  return buildUserQueryKey(userId, "catchLog");
}

export function applyCatchChanges(catches: Catch[], changes: CatchChange[]): Catch[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  return [
    ...catches.filter(({ id }) => !changedIds.has(id)),
    ...changes.flatMap(({ record }) => record ?? []),
  ];
}

/** Returns `log` with the changes that the server has made since its revision. */
export async function syncCatchLog(call: CallFunction, log = EMPTY_CATCH_LOG): Promise<CatchLog> {
  const { changes, revision, hasMore } = await call("listCatchChanges", {
    afterRevision: log.revision,
  });
  if (changes.length === 0) return log;
  const updatedLog = { revision, catches: applyCatchChanges(log.catches, changes) };
  return hasMore ? syncCatchLog(call, updatedLog) : updatedLog;
}
