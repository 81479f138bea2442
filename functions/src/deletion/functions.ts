import type { ServerServices } from "@/functions/services/ServerServices";

export function createDeletionFunctions(_services: ServerServices): object {
  return {};
}
