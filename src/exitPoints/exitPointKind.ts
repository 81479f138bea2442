import type { QueryKey } from "@tanstack/react-query";

import { buildUserQueryKey } from "@/api/queryKeys";
import {
  type ExitPoint,
  type ExitPointInput,
  exitPointSchema,
} from "@/domain/exitPoints/exitPoint";
import { cacheListRecord } from "@/outbox/listCache";
import type { RecordKind } from "@/outbox/RecordKind";

export function buildExitPointsKey(userId: string | null): QueryKey {
  return buildUserQueryKey(userId, "exitPoints");
}

export const exitPointKind: RecordKind<ExitPointInput> = {
  name: "exitPoint",
  schema: exitPointSchema,

  async saveRecord({ call, queryClient, userId }, input) {
    const exitPoint = await call("saveExitPoint", input);
    await cacheListRecord(queryClient, buildExitPointsKey(userId), input.id, exitPoint);
  },

  async deleteRecord({ call, queryClient, userId }, id) {
    await call("deleteExitPoint", { id });
    await cacheListRecord(queryClient, buildExitPointsKey(userId), id, null);
  },

  isRecordCached({ queryClient, userId }, id) {
    const exitPoints = queryClient.getQueryData<ExitPoint[]>(buildExitPointsKey(userId)) ?? [];
    return exitPoints.some((exitPoint) => exitPoint.id === id);
  },
};
