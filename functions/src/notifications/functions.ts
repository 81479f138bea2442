import type { ServerServices } from "@/functions/services/ServerServices";

export function createNotificationFunctions(_services: ServerServices): object {
  return {};
}
