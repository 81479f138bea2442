import type { ServerServices } from "@/functions/services/ServerServices";

export function createReadingFunctions(_services: ServerServices): object {
  return {};
}
