import type { ServerServices } from "@/functions/services/ServerServices";

export function createExitPointFunctions(_services: ServerServices): object {
  return {};
}
