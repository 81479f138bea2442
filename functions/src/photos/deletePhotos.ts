import { type DocumentReference, getFirestore, type Query } from "firebase-admin/firestore";
import pMap from "p-map";

import type { UserContext } from "@/functions/api/context";
import { logError } from "@/functions/log";
import {
  getPhotosCollection,
  type PhotoDocument,
  queryAllPhotos,
} from "@/functions/photos/photoDocuments";
import type { ServerServices } from "@/functions/services/ServerServices";

const DELETE_CONCURRENCY = 16;
const MAX_PURGE_COUNT = 2000;

/** Deletes the file `key`, then its document, unless a new upload has replaced that document. */
export async function deletePhoto(
  services: ServerServices,
  photoRef: DocumentReference<PhotoDocument>,
  key: string,
): Promise<void> {
  await services.mediaStore.delete(key);
  await getFirestore().runTransaction(async (transaction) => {
    const photo = (await transaction.get(photoRef)).data();
    if (photo?.key === key) transaction.delete(photoRef);
  });
}

/** A photo that cannot be deleted stays due, so the next scheduled purge retries it. */
async function purgeDuePhotos(
  services: ServerServices,
  photos: Query<PhotoDocument>,
  now: number,
): Promise<void> {
  const { docs } = await photos.where("purgeAt", "<=", now).limit(MAX_PURGE_COUNT).get();
  await pMap(
    docs,
    (snapshot) =>
      deletePhoto(services, snapshot.ref, snapshot.data().key).catch((error: unknown) =>
        logError("photo-deletion-failed", error),
      ),
    { concurrency: DELETE_CONCURRENCY },
  );
}

/** Deletes the photos that `setRecordPhotos` removed from a record. Call it after the commit. */
export function purgeDetachedPhotos({ services, user, now }: UserContext): Promise<void> {
  return purgeDuePhotos(services, getPhotosCollection(user.id), now);
}

/** Deletes, for all users, uploads that were never attached and photos whose deletion failed. */
export function purgePhotos(services: ServerServices): Promise<void> {
  return purgeDuePhotos(services, queryAllPhotos(), services.clock.getTime());
}

/** Deletes every photo of `userId`. Rejects if a file remains; repeating the call resumes. */
export async function deleteUserPhotos(services: ServerServices, userId: string): Promise<void> {
  const { docs } = await getPhotosCollection(userId).get();
  await pMap(docs, (snapshot) => deletePhoto(services, snapshot.ref, snapshot.data().key), {
    concurrency: DELETE_CONCURRENCY,
  });
}
