import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { PhotosApi } from "@/domain/photos/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { purgePhotos } from "@/functions/photos/deletePhotos";
import { uploadPhoto } from "@/functions/photos/uploadPhoto";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createPhotoFunctions(
  services: ServerServices,
): Callables<PhotosApi> & { purgePhotos: ScheduleFunction } {
  return {
    // A request holds its photo in memory several times: as the body, as text and as bytes.
    uploadPhoto: createUserCallable(services, uploadPhoto, { memory: "512MiB", concurrency: 16 }),
    purgePhotos: onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 300 }, () =>
      purgePhotos(services),
    ),
  };
}
