import type { ServerServices } from "@/functions/services/ServerServices";

export function createCatchFunctions(_services: ServerServices): object {
  return {};
}
