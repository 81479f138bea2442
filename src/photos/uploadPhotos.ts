import { millisecondsInDay } from "date-fns/constants";

import type { CallFunction } from "@/domain/api/contract";
import type { PhotoFiles } from "@/services/photos/PhotoService";

/** Well within the 7 days for which the server keeps an upload that no record refers to. */
const UPLOAD_VALIDITY_MS = millisecondsInDay;

/** Lets a retry on a poor connection resume after the photos that were accepted. */
const uploadTimesByPhotoId = new Map<string, number>();

function isUploaded(photoId: string): boolean {
  const uploadTime = uploadTimesByPhotoId.get(photoId);
  return uploadTime !== undefined && Date.now() - uploadTime < UPLOAD_VALIDITY_MS;
}

/** Uploads those of `photoIds` that are on this device; the others are already on the server. */
export async function uploadLocalPhotos(
  call: CallFunction,
  photoFiles: PhotoFiles,
  photoIds: string[],
): Promise<void> {
  // One at a time, so that each request has the whole of a slow connection before its timeout.
  for (const id of photoIds.filter((photoId) => !isUploaded(photoId))) {
    const jpegBase64 = await photoFiles.readPhoto(id);
    if (jpegBase64 === null) continue;
    await call("uploadPhoto", { id, jpegBase64 });
    uploadTimesByPhotoId.set(id, Date.now());
  }
}
