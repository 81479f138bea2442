import type { ExitPointsApi } from "@/domain/exitPoints/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { deleteExitPoint, listExitPoints, saveExitPoint } from "@/functions/exitPoints/handlers";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createExitPointFunctions(services: ServerServices): Callables<ExitPointsApi> {
  return {
    listExitPoints: createUserCallable(services, listExitPoints),
    saveExitPoint: createUserCallable(services, saveExitPoint),
    deleteExitPoint: createUserCallable(services, deleteExitPoint),
  };
}
