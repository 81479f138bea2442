import type { ServerServices } from "@/functions/services/ServerServices";

export function createPresenceFunctions(_services: ServerServices): object {
  return {};
}
