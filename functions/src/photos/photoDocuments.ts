import { type CollectionReference, getFirestore, type Query } from "firebase-admin/firestore";

import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

/** Written before its file and deleted after it, so that no file is ever without a document. */
export type PhotoDocument = {
  /** The file's key in the media store. */
  key: string;
  /** Null until the media store has accepted the file. */
  url: string | null;
  /** The path of the catch or report that shows the photo. */
  recordPath: string | null;
  /** When the file is due for deletion. Null while the photo is attached to a record. */
  purgeAt: number | null;
};

export function getPhotosCollection(userId: string): CollectionReference<PhotoDocument> {
  return getUserCollection<PhotoDocument>(userId, "photos");
}

export function queryAllPhotos(): Query<PhotoDocument> {
  return getFirestore().collectionGroup("photos").withConverter(createConverter<PhotoDocument>());
}

export function isPurgeDue({ purgeAt }: PhotoDocument, now: number): boolean {
  return purgeAt !== null && purgeAt <= now;
}
