import type { ServerServices } from "@/functions/services/ServerServices";

export function createReportFunctions(_services: ServerServices): object {
  return {};
}
