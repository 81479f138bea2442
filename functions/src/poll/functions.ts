import type { ServerServices } from "@/functions/services/ServerServices";

export function createPollFunctions(_services: ServerServices): object {
  return {};
}
