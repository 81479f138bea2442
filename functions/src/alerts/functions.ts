import type { ServerServices } from "@/functions/services/ServerServices";

export function createAlertFunctions(_services: ServerServices): object {
  return {};
}
