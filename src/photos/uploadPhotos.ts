import type { CallFunction } from "@/domain/api/contract";
import type { PhotoFiles } from "@/services/photos/PhotoService";

/** Uploads those of `photoIds` that are on this device; the others are already on the server. */
export async function uploadLocalPhotos(
  call: CallFunction,
  photoFiles: PhotoFiles,
  photoIds: string[],
): Promise<void> {
  // One at a time, so that each request has the whole of a slow connection before its timeout.
  for (const id of photoIds) {
    const jpegBase64 = await photoFiles.readPhoto(id);
    if (jpegBase64 !== null) await call("uploadPhoto", { id, jpegBase64 });
  }
}
