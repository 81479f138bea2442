import type { ServerServices } from "@/functions/services/ServerServices";

export function createPhotoFunctions(_services: ServerServices): object {
  return {};
}
