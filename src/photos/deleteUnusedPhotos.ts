import { type KeyValueStorage, readAllEntriesAsJson } from "@/outbox/entryStorage";
import type { PhotoFiles } from "@/services/photos/PhotoService";

/**
 * Deletes the photos that neither `formValues` nor any account's outbox refers to. No form may be
 * open at the call, but a photo that is taken while it runs is kept.
 */
export async function deleteUnusedPhotos(
  photoFiles: PhotoFiles,
  storage: KeyValueStorage,
  formValues: object,
): Promise<void> {
  const photoIds = photoFiles.listPhotoIds();
  // A photo ID is a UUID, so a text search finds it in any kind of record.
  const recordsJson = [JSON.stringify(formValues), ...(await readAllEntriesAsJson(storage))];
  for (const photoId of photoIds) {
    if (!recordsJson.some((json) => json.includes(photoId))) photoFiles.deletePhoto(photoId);
  }
}
