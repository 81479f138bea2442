import type { ServerServices } from "@/functions/services/ServerServices";

export function createStationFunctions(_services: ServerServices): object {
  return {};
}
