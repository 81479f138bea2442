import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { DeletionApi } from "@/domain/account/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { completeDeletions, deleteAccount } from "@/functions/deletion/deleteAccount";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createDeletionFunctions(
  services: ServerServices,
): Callables<DeletionApi> & { completeDeletions: ScheduleFunction } {
  return {
    deleteAccount: createUserCallable(services, deleteAccount),
    completeDeletions: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, () =>
      completeDeletions(services),
    ),
  };
}
