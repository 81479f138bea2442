import type { ServerServices } from "@/functions/services/ServerServices";

export function createSosFunctions(_services: ServerServices): object {
  return {};
}
