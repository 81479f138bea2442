import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import type { Photo } from "@/domain/photos/photo";
import type { UserContext } from "@/functions/api/context";
import { getPhotosCollection, isPurgeDue } from "@/functions/photos/photoDocuments";

/**
 * Makes the caller's uploads `photoIds` the photos of `recordRef`, and marks the record's other
 * photos for `purgeDetachedPhotos`. It reads and writes, so it must be the transaction's last read.
 */
export async function setRecordPhotos(
  { user, now }: UserContext,
  transaction: Transaction,
  recordRef: Pick<DocumentReference, "path">,
  photoIds: string[],
): Promise<Photo[]> {
  const collection = getPhotosCollection(user.id);
  const [previousPhotos, snapshots] = await Promise.all([
    transaction.get(collection.where("recordPath", "==", recordRef.path)),
    Promise.all(photoIds.map((id) => transaction.get(collection.doc(id)))),
  ]);

  const photos = snapshots.map((snapshot) => {
    const photo = snapshot.data();
    if (!photo?.url || isPurgeDue(photo, now)) {
      throw new ApiError("invalid-photo", `Photo ${snapshot.id} has not been uploaded`);
    }
    if (photo.recordPath !== null && photo.recordPath !== recordRef.path) {
      throw new ApiError("invalid-photo", `Photo ${snapshot.id} belongs to another record`);
    }
    return { id: snapshot.id, url: photo.url };
  });

  for (const { ref } of snapshots) {
    transaction.update(ref, { recordPath: recordRef.path, purgeAt: null });
  }
  for (const { id, ref } of previousPhotos.docs) {
    if (!photoIds.includes(id)) transaction.update(ref, { recordPath: null, purgeAt: now });
  }
  return photos;
}
