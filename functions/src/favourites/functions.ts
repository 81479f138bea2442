import type { ServerServices } from "@/functions/services/ServerServices";

export function createFavouriteFunctions(_services: ServerServices): object {
  return {};
}
