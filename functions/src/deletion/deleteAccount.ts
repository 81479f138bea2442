import { getFirestore } from "firebase-admin/firestore";

import { deleteAuthUser } from "@/functions/account/authUsers";
import type { UserContext } from "@/functions/api/context";
import {
  DELETION_DELAY_MS,
  enqueueDeletion,
  getDeletionsCollection,
} from "@/functions/deletion/deletionQueue";
import { getUserRef } from "@/functions/firestore/users";
import { logError } from "@/functions/log";
import { deleteUserPhotos } from "@/functions/photos/deletePhotos";
import { getPhotosCollection } from "@/functions/photos/photoDocuments";
import type { ServerServices } from "@/functions/services/ServerServices";
import { deleteUserDistressData } from "@/functions/sos/deleteUserDistressData";

const MAX_DELETIONS_PER_RUN = 100;

/** Leaves the photo documents, which hold the only record of their files' keys. */
async function deleteUserCollections(userId: string): Promise<void> {
  const photosPath = getPhotosCollection(userId).path;
  const collections = await getUserRef(userId).listCollections();
  await Promise.all(
    collections
      .filter((collection) => collection.path !== photosPath)
      .map((collection) => getFirestore().recursiveDelete(collection)),
  );
}

/** Returns true if nothing of the user remains. Every step is safe to repeat. Never rejects. */
async function deleteUserData(services: ServerServices, userId: string): Promise<boolean> {
  try {
    await deleteAuthUser(userId);
    await deleteUserDistressData(services, userId);
    await deleteUserCollections(userId);
    await deleteUserPhotos(services, userId);
    return true;
  } catch (error) {
    logError("account-deletion-failed", error);
    return false;
  }
}

/** Succeeds once the deletion is queued: `completeDeletions` repeats whatever fails here. */
export async function deleteAccount({ services, user, now }: UserContext): Promise<null> {
  await enqueueDeletion(user.id, now);
  await deleteUserData(services, user.id);
  return null;
}

/** Repeats each due deletion, which also removes what concurrent requests wrote after it. */
export async function completeDeletions(services: ServerServices): Promise<void> {
  const now = services.clock.getTime();
  const dueDeletions = await getDeletionsCollection()
    .where("nextAttemptAt", "<=", now)
    .limit(MAX_DELETIONS_PER_RUN)
    .get();
  for (const deletion of dueDeletions.docs) {
    // Postponed first, so that a deletion that times out does not block the queue.
    await deletion.ref.set({ nextAttemptAt: now + DELETION_DELAY_MS });
    if (await deleteUserData(services, deletion.id)) await deletion.ref.delete();
  }
}
