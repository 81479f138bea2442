import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { CatchesApi } from "@/domain/catches/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { attachLateReadings } from "@/functions/catches/attachLateReadings";
import { deleteCatch } from "@/functions/catches/deleteCatch";
import { listCatchChanges } from "@/functions/catches/listCatchChanges";
import { saveCatch } from "@/functions/catches/saveCatch";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createCatchFunctions(
  services: ServerServices,
): Callables<CatchesApi> & { attachLateReadings: ScheduleFunction } {
  return {
    listCatchChanges: createUserCallable(services, listCatchChanges),
    saveCatch: createUserCallable(services, saveCatch),
    deleteCatch: createUserCallable(services, deleteCatch),
    attachLateReadings: onSchedule({ schedule: "every 10 minutes", timeoutSeconds: 300 }, () =>
      attachLateReadings(services),
    ),
  };
}
