import type { ServerServices } from "@/functions/services/ServerServices";

export function createWeatherFunctions(_services: ServerServices): object {
  return {};
}
