import type { ServerServices } from "@/functions/services/ServerServices";

export function createPremiumFunctions(_services: ServerServices): object {
  return {};
}
