import { ApiError } from "@/domain/api/ApiError";
import { getPhotosCollection } from "@/functions/photos/photoDocuments";
import type { ServerServices } from "@/functions/services/ServerServices";

export async function readPhoto(
  services: ServerServices,
  userId: string,
  photoId: string,
): Promise<Uint8Array> {
  const photo = (await getPhotosCollection(userId).doc(photoId).get()).data();
  if (!photo) throw new ApiError("not-found", `Photo ${photoId} does not exist`);
  return services.mediaStore.get(photo.key);
}
